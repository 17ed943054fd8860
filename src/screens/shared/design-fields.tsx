import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { designFacts } from '../../presentation/form-facts';
import { countOf, grouped } from '../../presentation/format';
import { structureFacts } from '../../presentation/structure-facts';
import { ringFindings, structureFindings } from '../../presentation/tolerances';
import { loadDesignAxis, withDesign } from '../../state/design-axis-actions';
import { useFormat } from '../../state/hooks';
import { flushSaves } from '../../state/persistence';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { fromColumns, toColumns } from '../../project/axis-order';
import { changeRing } from '../../project/edit-rings';
import type { FittedRing } from '../../analysis/evaluation';
import type { Design, Project } from '../../project/project';
import { isOnWall } from '../../analysis/ring-form';
import { Disclosure } from '../../ui/disclosure';
import { Group, Separated } from '../../ui/group';
import { NumberField, positive } from '../../ui/number-field';
import { Row } from '../../ui/row';

const onBlur = (): void => void flushSaves();

function CenterFields({
  project,
  result,
}: {
  readonly project: Project;
  readonly result: FittedRing;
}): ReactElement {
  const { ring, fit } = result;
  // On a wall the height says nothing, so the fitted one stands in.
  const asked = isOnWall(fit) ? 2 : 3;
  const format = useFormat(project);
  const [values, setValues] = useState<(number | null)[]>(
    ring.designCenter ? toColumns(ring.designCenter, project.axisOrder) : [null, null, null],
  );
  function change(axis: number, value: number | null): void {
    const [a, b, height] = values.map((old, i) => (i === axis ? value : old));
    setValues([a, b, height]);
    const c = height ?? (asked === 2 ? fit.center.z : null);
    const designCenter =
      a !== null && b !== null && c !== null ? fromColumns([a, b, c], project.axisOrder) : null;
    updateProject((current) => changeRing(current, ring.key, { designCenter }), 'soon');
  }
  return (
    <>
      {format.axisNames.slice(0, asked).map((name, axis) => (
        <NumberField
          key={name}
          optional
          signed
          wide
          label={`Design centre ${name}`}
          unit={format.unit}
          help={axis === asked - 1 ? 'The centre counts once each of these is given.' : undefined}
          value={values[axis]}
          onChange={(value) => change(axis, value)}
          onBlur={onBlur}
        />
      ))}
    </>
  );
}

interface Props {
  readonly project: Project;
  readonly result?: FittedRing;
}

function DesignValues({ project, result }: Props): ReactElement {
  const ring = result?.ring;
  const format = useFormat(project);
  const { design } = project;
  // The verdict is out of sight from here.
  const findings = result ? ringFindings(result, design, format) : structureFindings(project, format);
  const checked = result ? designFacts(result, design, format) : structureFacts(project, format);
  const marks = checked.facts.flatMap(({ tolerance }) => tolerance ?? []);
  const passes = findings.length === 0 && marks.length > 0 && !marks.includes('outside');
  const field = { rule: positive, placeholder: 'None', onBlur } as const;
  const change = (values: Partial<Design>): void => updateProject(withDesign(values), 'soon');
  const tolerance = (
    label: string,
    key: 'radialTolerance' | 'planeTolerance' | 'axisTolerance',
    help?: string,
  ): ReactElement => (
    <NumberField
      optional
      {...field}
      label={label}
      help={help}
      unit={format.residualUnit}
      value={design[key] && Number((design[key] * format.residualScale).toPrecision(15))}
      onChange={(value) => change({ [key]: value && value / format.residualScale })}
    />
  );
  return (
    <Separated>
      <NumberField
        optional
        {...field}
        label="Design radius"
        unit={format.unit}
        help={
          design.radius === null
            ? 'Half the nominal diameter'
            : `A diameter of ${format.length(2 * design.radius)}`
        }
        value={design.radius}
        onChange={(radius) => change({ radius })}
      />
      {ring && project.rings.length > 1 && (
        <NumberField
          optional
          {...field}
          label="For this ring only"
          unit={format.unit}
          value={ring.designRadius}
          onChange={(designRadius) =>
            updateProject((current) => changeRing(current, ring.key, { designRadius }), 'soon')
          }
        />
      )}
      {tolerance('Radial, ±', 'radialTolerance')}
      {tolerance('Out of plane, ±', 'planeTolerance', 'For a flatness tolerance, give half of it')}
      {design.axis &&
        tolerance(
          'From the axis, at most',
          'axisTolerance',
          'Horizontal and vertical together, as one distance',
        )}
      {!ring && project.split.shape === 'upright' && (
        <NumberField
          optional
          {...field}
          label="Lean, at most"
          unit="mm/m"
          help={
            design.leanTolerance
              ? `That is 1:${grouped(Math.round(1000 / design.leanTolerance))}`
              : '1:400 is 2.5 mm/m'
          }
          value={design.leanTolerance}
          onChange={(leanTolerance) => change({ leanTolerance })}
        />
      )}
      {passes && <Row label="Within your tolerance" tone="good" />}
      {findings.map(({ title, detail, tone }) => (
        <Row key={title} label={title} detail={detail} tone={tone === 'danger' ? 'danger' : 'caution'} />
      ))}
      {result && <CenterFields project={project} result={result} />}
    </Separated>
  );
}

/** With a ring, also that ring's own design circle; without, the structure's lean tolerance. */
export function DesignFields({ project, result }: Props): ReactElement {
  const { design } = project;
  const format = useFormat(project);
  return (
    <Group title="Design">
      <Disclosure label="Design values and tolerances">
        <DesignValues project={project} result={result} />
      </Disclosure>
      {project.split.shape !== 'upright' && (
        <Row
          icon={FileText}
          tone="tint"
          label="Load a design axis"
          detail={
            design.axis
              ? `${countOf(design.axis.length, 'station')} loaded`
              : `A file of chainage, ${format.axisNames.join(', ')}, unless its header says otherwise`
          }
          onPress={() => void loadDesignAxis(project)}
        />
      )}
      {design.axis && (
        <Row
          tone="danger"
          label="Remove the design axis"
          onPress={() => updateWithUndo('Design axis removed', withDesign({ axis: null }))}
        />
      )}
    </Group>
  );
}
