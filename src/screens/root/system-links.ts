import type { NativeIntent } from 'expo-router';
import { isIncomingLink } from '../../state/incoming-actions';

/** The router would take the address of a file for that of a screen. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!isIncomingLink(path)) return path;
  return initial ? '/' : null;
};
