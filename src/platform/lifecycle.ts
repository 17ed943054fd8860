import { AppState } from 'react-native';
import type { LifecycleEvents } from './lifecycle-port';

export function watchLifecycle({ onLeave }: LifecycleEvents): void {
  AppState.addEventListener('change', (state) => state !== 'active' && onLeave());
}
