import { useEffect, useEffectEvent } from 'react';
import { onBackPress } from './back-press';

export function useBackPress(handler: () => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onBackPress(() => handle()), []);
}
