import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle all of them. */
export type IconShape = LucideIcon;

interface Props {
  readonly shape: IconShape;
  readonly tone?: Tone;
  readonly size?: number;
}

export function Icon({ shape: Shape, tone = 'tint', size = 22 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Shape color={useColors()[tone]} size={size} />
    </View>
  );
}
