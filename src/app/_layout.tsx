export { CrashScreen as ErrorBoundary } from '../screens/root/crash-screen';
export { RootLayout as default } from '../screens/root/root-layout';
