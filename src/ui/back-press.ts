import { BackHandler } from 'react-native';

/** Android's back button; the newest listener takes it. Returns the way to stop listening. */
export function onBackPress(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
