import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

const DOUBLE_TAP_MS = 400;
/** How far a second tap strays from the first. The middle of the next control is farther. */
const REACH = 32;

const lastTap = proxy<{ spot: { readonly x: number; readonly y: number } | null }>({ spot: null });
/** The screen that follows a crash has no shield, and so nothing that would lower it. */
let hasShield = false;

type OnPress = (event: GestureResponderEvent) => void;

/** Makes a double tap one action, by raising the shield where the finger was. */
export const shielded =
  (onPress: OnPress): OnPress =>
  (event) => {
    // A press by a key or a screen reader has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (hasShield && (x || y)) {
      const { spot } = lastTap;
      // A busy phone can deliver the second tap before it has drawn the shield.
      if (spot && Math.abs(x - spot.x) < REACH && Math.abs(y - spot.y) < REACH) return;
      lastTap.spot = { x, y };
    }
    onPress(event);
  };

/** Lies unseen over the last tap for a moment, so that whatever has come under the finger gets no second one. */
export function TapShield(): ReactElement | null {
  const { spot } = useSnapshot(lastTap, { sync: true });
  useEffect(() => {
    hasShield = true;
    return () => void (hasShield = false);
  }, []);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => (lastTap.spot = null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View style={styles.frame}>
        <View
          collapsable={false}
          testID="tap-shield"
          style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // Over the edge of the screen, the shield would let a browser scroll the page sideways.
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
