import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShield } from './tap-shield';
import { useBackPress } from './use-back-press';

// Layers are drawn in the app's own tree: iOS will not present a dialog, picker or share sheet while a
// native Modal is open or closing, and a Modal would hide toasts.
const SetLayer = createContext<(key: string, content: ReactNode) => void>(() => undefined);

function Level({
  covered,
  children,
}: {
  readonly covered: boolean;
  readonly children: ReactNode;
}): ReactElement {
  // Were it flattened while uncovered, each sheet would move the whole screen to another native parent.
  return (
    <View collapsable={false} style={StyleSheet.absoluteFill} aria-hidden={covered} {...{ inert: covered }}>
      {children}
    </View>
  );
}

interface HostProps {
  readonly children: ReactNode;
  /** Stays in sight and in reach over every layer, as a toast must. */
  readonly above: ReactNode;
}

export function LayerHost({ children, above }: HostProps): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback((key: string, content: ReactNode) => {
    setLayers((before) => {
      const after = new Map(before);
      if (content === null) after.delete(key);
      else after.set(key, content);
      return after;
    });
  }, []);
  return (
    <SetLayer value={setLayer}>
      <Level covered={layers.size > 0}>{children}</Level>
      {[...layers].map(([key, content], index) => (
        <Level key={key} covered={index < layers.size - 1}>
          {content}
        </Level>
      ))}
      {above}
      <TapShield />
    </SetLayer>
  );
}

/** Draws its children over the whole app, which takes no input until the layer is unmounted. */
export function Layer({
  onClose,
  children,
}: {
  readonly onClose: () => void;
  readonly children: ReactNode;
}): null {
  const key = useId();
  const setLayer = useContext(SetLayer);
  useLayoutEffect(() => setLayer(key, children), [setLayer, key, children]);
  useLayoutEffect(() => () => setLayer(key, null), [setLayer, key]);
  useBackPress(onClose);
  return null;
}
