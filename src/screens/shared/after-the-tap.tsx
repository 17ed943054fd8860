import { startTransition, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { sumBy } from '../../math/lists';
import { Held, Outdated } from '../../ui/held';
import type { SubjectProps } from './project-gate';

/** Fewer points are drawn so quickly that fading would only flicker. */
const SLOW_FROM_POINTS = 1000;

interface Props extends SubjectProps {
  /** A tick in its tables excludes a point, and so must show at once. */
  readonly listsPoints?: boolean;
  readonly children: ReactNode;
}

function afterNextFrame(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** When an edit changes a large result, its children fade, and follow once the rest of the screen is drawn. */
export function AfterTheTap({ subject, listsPoints, children }: Props): ReactElement {
  const { objects, rings } = subject;
  const { points } = subject.project.survey;
  const [drawn, setDrawn] = useState({ objects, points });
  const isSlow = drawn.objects !== objects && sumBy(rings, (ring) => ring.points.length) >= SLOW_FROM_POINTS;
  const isBehind = isSlow && (!listsPoints || drawn.points === points);
  useEffect(() => {
    if (isSlow) return afterNextFrame(() => startTransition(() => setDrawn({ objects, points })));
  }, [isSlow, objects, points]);
  return (
    <Outdated value={useContext(Outdated) || isBehind}>
      <Held isHeld={isBehind}>{children}</Held>
    </Outdated>
  );
}
