import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import type { Circle } from '../../math/circle';
import { capitalised, type Format } from '../../presentation/format';
import { setOutSummary } from '../../presentation/option-summaries';
import { offsetDirection, standardStart, startDirection } from '../../presentation/verdict';
import { flushSaves } from '../../state/persistence';
import { MAX_PARTS, MIN_PARTS, type SetOutOptions, type SurveyPoint } from '../../project/project';
import { canStartFromNorth } from '../../analysis/set-out';
import { CheckboxRow } from '../../ui/checkbox';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { NumberField, positive, wholeBetween } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { PointChooser } from './point-chooser';

export interface SetOutFieldsProps {
  readonly options: SetOutOptions;
  readonly points: readonly SurveyPoint[];
  readonly fitted: Circle;
  readonly upright: boolean;
  readonly onChange: (change: Partial<SetOutOptions>, save: 'now' | 'soon') => void;
  readonly designRadius?: number | null;
  readonly note?: string;
  readonly onFlip?: () => void;
}

const MAX_PREFIX_LENGTH = 12;
const MAX_FIRST_NUMBER = 99_999_999;

const SENSES = [
  { value: false, label: 'Anticlockwise' },
  { value: true, label: 'Clockwise' },
];

export function SetOutFields(props: SetOutFieldsProps & { readonly format: Format }): ReactElement {
  const { options, points, fitted, upright, designRadius, note, format, onChange, onFlip } = props;
  const [choosingStart, setChoosingStart] = useState(false);
  const { startFrom } = options;
  const startPoint =
    typeof startFrom === 'object' ? points.find(({ id }) => id === startFrom.pointId) : undefined;
  const type = (change: Partial<SetOutOptions>): void => onChange(change, 'soon');
  const choose = (change: Partial<SetOutOptions>): void => onChange(change, 'now');
  const onBlur = (): void => void flushSaves();
  return (
    <>
      <Group title="Set out">
        <NumberField
          signed
          label="Offset"
          unit={format.unit}
          help={[offsetDirection(fitted, format), note].filter(Boolean).join(' ')}
          value={options.offset}
          onChange={(offset) => type({ offset })}
          onBlur={onBlur}
        />
        {onFlip && (
          <Row
            icon={ArrowUpDown}
            tone="tint"
            label="Flip"
            detail="Reverse the normal, the offset and the sense of numbering"
            onPress={onFlip}
          />
        )}
        <NumberField
          optional
          label="Second radius"
          help={
            options.radius === null
              ? 'For bolt holes, half the diameter of their circle'
              : `A diameter of ${format.length(2 * options.radius)}`
          }
          unit={format.unit}
          placeholder={format.number(fitted.radius)}
          rule={positive}
          value={options.radius}
          onChange={(radius) => type({ radius })}
          onBlur={onBlur}
        />
        {!!designRadius && options.radius === null && (
          <Row
            tone="tint"
            label="Use the design radius"
            value={format.length(designRadius)}
            onPress={() => choose({ radius: designRadius })}
          />
        )}
        <NumberField
          label="Equal parts"
          help="The number of points or bolt holes"
          rule={wholeBetween(MIN_PARTS, MAX_PARTS)}
          value={options.parts}
          onChange={(parts) => type({ parts })}
          onBlur={onBlur}
        />
        <NumberField
          signed
          label="Start angle"
          unit={format.angleUnit}
          help={startDirection(fitted, upright, options, startPoint?.label, format)}
          value={Number((options.startAngleDeg * format.angleScale).toPrecision(15))}
          onChange={(angle) => type({ startAngleDeg: angle / format.angleScale })}
          onBlur={onBlur}
        />
        <Disclosure label="Start, straddle, sense and names" summary={setOutSummary(options, startPoint)}>
          <SegmentsRow<'default' | 'north' | 'point'>
            label="Start from"
            options={[
              { value: 'default', label: capitalised(standardStart(upright, format)) },
              ...(canStartFromNorth(fitted) ? [{ value: 'north', label: 'North' } as const] : []),
              { value: 'point', label: 'A point' },
            ]}
            value={typeof startFrom === 'object' ? 'point' : startFrom}
            onChange={(start) => (start === 'point' ? setChoosingStart(true) : choose({ startFrom: start }))}
          />
          {startPoint && (
            <Row opens label="Start point" value={startPoint.label} onPress={() => setChoosingStart(true)} />
          )}
          <SegmentsRow
            label="Sense"
            options={SENSES}
            value={options.clockwise}
            onChange={(clockwise) => choose({ clockwise })}
          />
          <CheckboxRow
            label="Straddle"
            detail="Half a pitch on, so that no hole is on the start line"
            checked={options.straddle}
            onChange={(straddle) => choose({ straddle })}
          />
          <TextField
            layout="inline"
            label="Name prefix"
            autoCapitalize="characters"
            maxLength={MAX_PREFIX_LENGTH}
            value={options.prefix}
            onChange={(prefix) => type({ prefix })}
            onBlur={onBlur}
          />
          <NumberField
            label="First number"
            rule={wholeBetween(0, MAX_FIRST_NUMBER)}
            value={options.firstNumber}
            onChange={(firstNumber) => type({ firstNumber })}
            onBlur={onBlur}
          />
        </Disclosure>
      </Group>
      {choosingStart && (
        <PointChooser
          title="Start from a measured point"
          points={points}
          onChoose={(pointId) => choose({ startFrom: { pointId } })}
          onClose={() => setChoosingStart(false)}
        />
      )}
    </>
  );
}
