import type { ReactElement } from 'react';
import { axisOfCircle } from '../../analysis/staking/design-circle';
import { capitalised, type Format } from '../../presentation/format';
import { chainageRange } from '../../presentation/staking/design-facts';
import { nounOf } from '../../presentation/titles';
import { asDiameter, DESIGN } from '../../presentation/words/options';
import { DESIGN_CIRCLE } from '../../presentation/words/staking';
import { axisHolders, changeDesignCircle } from '../../project/edit-staking';
import type { Project } from '../../project/project';
import type { DesignCircle } from '../../project/staking';
import type { SaveWhen } from '../../state/persistence';
import { updateProject } from '../../state/project-actions';
import { ChoiceList, SegmentsRow } from '../../ui/choice';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import { TextField } from '../../ui/text-field';
import { UnitAndOrder } from '../input/coordinate-fields';
import { LoadAxis } from '../options/design-files';
import { inRange, isCoordinate, isRadius } from '../shared/number-rules';
import { positionFields, underHeading } from '../shared/position-fields';
import { NorthQuestion } from '../stake/north-question';

const MAX_NAME_LENGTH = 40;

interface Props {
  readonly project: Project;
  readonly circle: DesignCircle;
  readonly format: Format;
}

const change = ({ id }: DesignCircle, values: Partial<DesignCircle>, when: SaveWhen = 'soon'): void =>
  updateProject((project) => changeDesignCircle(project, id, values), when);

function AxisFields({ project, circle, format }: Props): ReactElement {
  const holders = axisHolders(project);
  const axis = axisOfCircle(project, circle);
  const options = holders.map(({ id, kind, name, design }) => ({
    value: id,
    label: `${capitalised(nounOf(kind))} ${name}`,
    detail: DESIGN.axisDetail(design.axis, format),
  }));
  return (
    <Group>
      {(holders.length === 0 || project.objects.length === 1) && (
        <LoadAxis project={project} scope={null} axis={axis} />
      )}
      {holders.length > (axis ? 1 : 0) && (
        <ChoiceList
          label={DESIGN_CIRCLE.axis}
          options={options}
          value={holders.find(({ design }) => design.axis === axis)?.id ?? null}
          onChange={(axisOf) => change(circle, { axisOf }, 'now')}
        />
      )}
      <NumberField
        optional
        signed
        wide
        label={DESIGN_CIRCLE.chainage}
        unit={format.unit}
        help={chainageRange(project, circle, format)}
        rule={isCoordinate}
        value={circle.chainage}
        onChange={(chainage) => change(circle, { chainage })}
      />
    </Group>
  );
}

function FacingFields({ project, circle, format }: Props): ReactElement {
  const { bearingDeg, gradePercent } = circle;
  const aTurn = Math.round(360 * format.angleScale);
  if (project.axisOrder === 'xy') return <NorthQuestion />;
  return (
    <Group>
      <NumberField
        optional
        label={DESIGN_CIRCLE.bearing}
        unit={format.angleUnit}
        help={DESIGN_CIRCLE.bearingHelp(bearingDeg, format)}
        rule={(value) => (value >= 0 && value <= aTurn ? null : DESIGN_CIRCLE.notABearing(aTurn))}
        value={bearingDeg && Number((bearingDeg * format.angleScale).toPrecision(15))}
        onChange={(angle) => change(circle, { bearingDeg: angle && angle / format.angleScale })}
      />
      <NumberField
        signed
        label={DESIGN_CIRCLE.grade}
        unit="%"
        help={DESIGN_CIRCLE.gradeHelp}
        rule={inRange}
        value={gradePercent}
        onChange={(grade) => change(circle, { gradePercent: grade })}
      />
    </Group>
  );
}

export function CircleFields(props: Props): ReactElement {
  const { project, circle, format } = props;
  const { placing, radius, center, name } = circle;
  return (
    <>
      <Group>
        <SegmentsRow
          {...DESIGN_CIRCLE.placing}
          value={placing}
          onChange={(chosen) => change(circle, { placing: chosen }, 'now')}
        />
        {project.survey.points.length === 0 && <UnitAndOrder project={project} />}
      </Group>
      {placing === 'onAxis' && <AxisFields {...props} />}
      {placing === 'facing' && <FacingFields {...props} />}
      {placing !== 'onAxis' && (
        <Group title={DESIGN_CIRCLE.centre}>
          {positionFields(center, format, underHeading(DESIGN_CIRCLE.centre), (typed) =>
            change(circle, { center: typed }),
          )}
        </Group>
      )}
      <Group>
        <NumberField
          optional
          wide
          label={DESIGN_CIRCLE.radius}
          unit={format.unit}
          help={asDiameter(radius, format)}
          rule={isRadius}
          value={radius}
          onChange={(typed) => change(circle, { radius: typed })}
        />
        <TextField
          wide
          layout="inline"
          label={DESIGN_CIRCLE.name}
          placeholder={DESIGN_CIRCLE.optional}
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChange={(typed) => change(circle, { name: typed })}
        />
      </Group>
    </>
  );
}
