import { AppState } from 'react-native';

export function watchLifecycle({ onLeave }: { onLeave: () => void; onStorageChange: () => void }): void {
  AppState.addEventListener('change', (state) => state !== 'active' && onLeave());
}
