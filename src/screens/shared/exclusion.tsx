import { useState, type ReactElement } from 'react';
import { countOf } from '../../presentation/format';
import { updateResult } from '../../state/result-actions';
import { setIncluded } from '../../project/edit-points';
import type { SurveyPoint } from '../../project/project';
import { Button } from '../../ui/button';

interface Exclusion {
  readonly exclude: (pointIds: readonly number[]) => void;
  /** Offered for as long as the points last excluded here stay out. */
  readonly undoButton: ReactElement | null;
}

export function useExclusion(points: readonly SurveyPoint[]): Exclusion {
  const [excluded, setExcluded] = useState<readonly number[]>([]);
  const include = (ids: readonly number[], included: boolean): void => {
    setExcluded(included ? [] : ids);
    updateResult((current) => setIncluded(current, ids, included));
  };
  const canUndo = excluded.length > 0 && points.some(({ id, included }) => !included && id === excluded[0]);
  return {
    exclude: (ids) => include(ids, false),
    undoButton: canUndo ? (
      <Button
        label={`Undo: put ${countOf(excluded.length, 'point')} back`}
        onPress={() => include(excluded, true)}
      />
    ) : null,
  };
}
