import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { List } from '../../ui/list';

const NO_ROWS: never[] = [];

/**
 * A list that fills a screen. The web hides a covered screen, so that its rows measure no height and
 * the list would mount every one of them; there it is emptied until it is back in sight.
 */
export function PageList<Item>({ items, ...rest }: ComponentProps<typeof List<Item>>): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <List items={hidden ? NO_ROWS : items} {...rest} />;
}
