import { useState, type ReactElement } from 'react';
import type { FitOptions } from '../../fitting/fit';
import { TARGET } from '../../presentation/words/options';
import { changeFitOptions } from '../../project/edit-objects';
import { changePoints, idsOf } from '../../project/edit-points';
import { isLikelyOffset, type TargetOffset } from '../../project/target-offset';
import { useFormat } from '../../state/hooks';
import { syncText } from '../../state/point-text';
import { rearrange, updateResult } from '../../state/result-actions';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { SegmentsRow } from '../../ui/choice';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import type { SubjectProps } from '../shared/project-gate';
import { forAllRow, valuesOf } from './for-all';

export function TargetFields({ subject }: SubjectProps): ReactElement {
  const { project, scope } = subject;
  const format = useFormat(project);
  const { radialOffset, normalOffset } = valuesOf(subject).fitOptions;
  // An offset of zero has no sign to remember the side by.
  const [chosenSide, setChosenSide] = useState(Math.sign(radialOffset) || 1);
  const [doubted, setDoubted] = useState<{ key: TargetOffset; value: number } | null>(null);
  const change = (values: Partial<FitOptions>): void =>
    updateResult((current) => changeFitOptions(current, scope, values), 'soon');
  const take = (key: TargetOffset, value: number): void => {
    setDoubted(null);
    change({ [key]: (key === 'radialOffset' ? chosenSide : 1) * value || 0 });
  };
  const field = (key: TargetOffset, value: number) => ({
    unit: format.unit,
    value: doubted?.key === key ? doubted.value : value,
    onChange(typed: number | null): void {
      const isLikely = isLikelyOffset(key, typed ?? 0, project.unit);
      take(key, isLikely ? (typed ?? 0) : 0);
      if (typed !== null && !isLikely) setDoubted({ key, value: typed });
    },
  });

  const points = subject.objects.flatMap(({ rings }) => rings.flatMap((result) => result.points));
  const own = idsOf(points.filter((point) => (point.radialOffset ?? point.normalOffset) !== null));
  const dropOwn = (): void =>
    void rearrange(TARGET.droppedOwn, (current) =>
      syncText(changePoints(current, own, { radialOffset: null, normalOffset: null })),
    );
  return (
    <>
      {own.length > 0 && (
        <Banner tone="info" {...TARGET.own(own.length, points.length)}>
          <Button label={TARGET.dropOwn} onPress={dropOwn} />
        </Banner>
      )}
      <Group>
        <OffsetField
          {...TARGET.toWall}
          {...field('radialOffset', Math.abs(radialOffset))}
          rule={(value) => (value >= 0 ? null : TARGET.unsigned)}
        />
        <SegmentsRow<number>
          {...TARGET.side}
          value={chosenSide}
          onChange={(side) => {
            setChosenSide(side);
            change({ radialOffset: side * Math.abs(radialOffset) || 0 });
          }}
        />
        <OffsetField signed {...TARGET.alongNormal} {...field('normalOffset', normalOffset)} />
        {forAllRow(subject, (current) => changeFitOptions(current, null, { radialOffset, normalOffset }))}
      </Group>
      {doubted && (
        <Banner tone="caution" {...TARGET.unlikely(doubted.value, format)}>
          <ButtonRow>
            {format.residualScale !== 1 && (
              <Button
                kind="filled"
                label={TARGET.take(doubted.value, format.residualUnit)}
                onPress={() => take(doubted.key, doubted.value / format.residualScale)}
              />
            )}
            <Button
              label={TARGET.take(doubted.value, format.unit)}
              onPress={() => take(doubted.key, doubted.value)}
            />
          </ButtonRow>
        </Banner>
      )}
    </>
  );
}

type OffsetProps = Omit<Parameters<typeof NumberField>[0], 'optional' | 'onChange'> & {
  readonly onChange: (value: number | null) => void;
};

/** No offset is stored as 0, and shown as whichever of 0 and nothing was typed. */
function OffsetField({ value, onChange, ...field }: OffsetProps): ReactElement {
  const [none, setNone] = useState<0 | null>(null);
  const change = (typed: number | null): void => {
    if (!typed) setNone(typed === null ? null : 0);
    onChange(typed);
  };
  return <NumberField {...field} optional value={value || none} onChange={change} />;
}
