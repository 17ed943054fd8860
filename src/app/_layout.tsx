export { CrashScreen as ErrorBoundary } from '../screens/root/error-screens';
export { RootLayout as default } from '../screens/root/root-layout';
