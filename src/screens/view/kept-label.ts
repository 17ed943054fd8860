export interface LabelStyle {
  readonly color: string;
  readonly size: number;
}

type Made = { readonly dispose: () => void } | null;
const MOST_KEPT = 500;

/** Laying text out is too slow for every frame, so labels are kept on the drawing thread. */
export function keptLabel<Label extends Made>(text: string, style: LabelStyle, make: () => Label): Label {
  'worklet';
  const runtime = globalThis as { sceneLabels?: Map<string, Label> };
  const labels = runtime.sceneLabels ?? new Map<string, Label>();
  runtime.sceneLabels = labels;
  if (labels.size > MOST_KEPT) {
    labels.forEach((label) => label?.dispose());
    labels.clear();
  }
  const key = `${style.color} ${style.size} ${text}`;
  const label = labels.get(key) ?? make();
  labels.set(key, label);
  return label;
}
