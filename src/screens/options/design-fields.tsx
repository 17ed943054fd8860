import { useState, type ReactElement } from 'react';
import type { RingResult } from '../../analysis/evaluation';
import { isOnWall } from '../../analysis/ring-form';
import { sentences } from '../../presentation/facts';
import type { Format } from '../../presentation/format';
import { designOutcome } from '../../presentation/headline';
import { asDiameter, DESIGN } from '../../presentation/words/options';
import { changeDesign } from '../../project/edit-objects';
import { KINDS } from '../../project/kinds';
import type { Design } from '../../project/objects';
import { NO_POSITION, type TypedPosition } from '../../project/staking';
import { isJudgedAfterPause, typeDesign } from '../../state/design-actions';
import { useFormat, useTypedAhead } from '../../state/hooks';
import { Outdated } from '../../ui/catching-up';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { positionFields } from '../shared/position-fields';
import type { SubjectProps } from '../shared/project-gate';
import { DesignFiles, offers } from './design-files';
import { forAllRow, valuesOf } from './for-all';
import { changeRing, courseFields, ownRadii } from './ring-fields';
import { DesignValue } from './value-fields';
import { toleranceFields, tradeFields } from './trade-fields';

function CenterFields({
  result,
  format,
}: {
  readonly result: RingResult;
  readonly format: Format;
}): ReactElement[] {
  const [typed, setTyped] = useState<TypedPosition>(result.ring.designCenter ?? NO_POSITION);
  function change({ x, y, z }: TypedPosition): void {
    setTyped({ x, y, z });
    changeRing(result.ring, { designCenter: x !== null && y !== null ? { x, y, z } : null });
  }
  // On a wall the height says nothing.
  const count = result.ok && isOnWall(result.fit) ? 2 : 3;
  const wordsFor = (name: string) => ({
    label: DESIGN.center(name),
    help: name === format.axisNames[count - 1] ? DESIGN.centerHelp : undefined,
  });
  return positionFields(typed, format, wordsFor, change).slice(0, count);
}

/** The fields that the kind offers, and any other that holds a value, so that none acts unseen. */
export function DesignFields({ subject }: SubjectProps): ReactElement {
  const { project, scope, ring, isWhole } = subject;
  const format = useFormat(project);
  const typedAhead = useTypedAhead(project, isJudgedAfterPause(subject));
  const { design, kind } = valuesOf({ project: typedAhead, scope });
  const change = (values: Partial<Design>): void => typeDesign(subject, values);
  const tolerance = toleranceFields(design, format, change);
  const hasLean = isWhole && offers(subject, 'leanTolerance') && subject.objects.some(({ lean }) => lean);
  return (
    <>
      <DesignFiles subject={subject} />
      <Group>
        {tolerance('positionTolerance', project.schedule !== null)}
        <DesignValue
          label={DESIGN.radius}
          unit={format.unit}
          help={asDiameter(design.radius, format) ?? DESIGN.radiusHelp}
          value={design.radius}
          onChange={(radius) => change({ radius })}
        />
        {ring && (!isWhole || ring.ring.designRadius !== null) && (
          <DesignValue
            label={DESIGN.ownRadius}
            unit={format.unit}
            value={ring.ring.designRadius}
            onChange={(designRadius) => changeRing(ring.ring, { designRadius })}
          />
        )}
        {ownRadii(subject, format)}
        {tolerance('radialTolerance', true)}
        {courseFields(subject, format)}
        {tolerance(
          'planeTolerance',
          offers(subject, 'planeTolerance') && (!ring?.ok || ring.fit.shape === 'circle'),
        )}
        {tolerance('axisTolerance', design.axis !== null)}
        {(hasLean || design.leanTolerance !== null) && (
          <DesignValue
            {...DESIGN.lean(KINDS[kind].words.lean, design.leanTolerance)}
            value={design.leanTolerance}
            onChange={(leanTolerance) => change({ leanTolerance })}
          />
        )}
        {tradeFields(subject, design, format, change)}
        {forAllRow(subject, (current) => changeDesign(current, null, design))}
        {ring && (offers(subject, 'center') || ring.ring.designCenter) && (
          <CenterFields result={ring} format={format} />
        )}
        {designOutcome(subject, format).map(({ title, detail, advice, tone }) => (
          <Outdated key={title} when={typedAhead !== project}>
            <Row
              label={title}
              detail={sentences(detail, advice)}
              tone={tone === 'info' ? 'secondary' : tone}
            />
          </Outdated>
        ))}
      </Group>
    </>
  );
}
