import { useState, type ReactElement } from 'react';
import type { FitOptions } from '../../fitting/ring-fit';
import type { Format } from '../../presentation/format';
import { fitSummary, targetOffsetSummary } from '../../presentation/option-summaries';
import { flushSaves } from '../../state/persistence';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { NumberField, positive, type NumberRule } from '../../ui/number-field';
import { changeFitOptions } from './change-fit-options';

const METHODS = [
  {
    value: 'taubin',
    label: 'Taubin',
    detail: 'Algebraic. On half a ring or more it matches the geometric fit.',
  },
  {
    value: 'geometric',
    label: 'Geometric',
    detail: 'Least squares on the distances, as metrology software fits.',
  },
] as const;

const PLANES = [
  { value: 'auto', label: 'Auto', detail: 'Free, unless the points show a plumb wall.' },
  { value: 'free', label: 'Free', detail: 'The plane that fits the points best, at any tilt.' },
  { value: 'level', label: 'Level', detail: 'Fits in plan; heights only set the level of the centre.' },
  { value: 'vertical', label: 'Vertical', detail: 'Holds the ring upright, as in a level tunnel.' },
] as const;

const TARGET_SIDES = [
  {
    value: 1,
    label: 'Inside the wall',
    detail: 'The wall is further out than the shots, so the radius grows.',
  },
  {
    value: -1,
    label: 'Outside the wall',
    detail: 'The wall is further in than the shots, so the radius shrinks.',
  },
];

const notNegative: NumberRule = (value) =>
  value >= 0 ? null : 'Enter the distance without a sign, and choose the side below.';

interface Props {
  readonly options: FitOptions;
  readonly severalRings: boolean;
  readonly format: Format;
}

export function FitOptionFields({ options, severalRings, format }: Props): ReactElement {
  // An offset of zero has no sign to remember the side by.
  const [chosenSide, setChosenSide] = useState(1);
  const side = Math.sign(options.radialOffset) || chosenSide;
  const length = { unit: format.unit, onBlur: (): void => void flushSaves() };
  return (
    <Group title="Options" note={severalRings ? 'These apply to every ring of the project.' : undefined}>
      <Disclosure label="Method and plane" summary={fitSummary(options, format)}>
        <SegmentsRow
          label="Method"
          options={METHODS}
          value={options.method}
          onChange={(method) => changeFitOptions({ method })}
        />
        <SegmentsRow
          label="Plane"
          options={PLANES}
          value={options.plane}
          onChange={(plane) => changeFitOptions({ plane })}
        />
        <NumberField
          {...length}
          optional
          label="Held radius"
          placeholder="Fitted"
          help="Where the radius is known, holding it steadies the centre of a short arc."
          rule={positive}
          value={options.heldRadius}
          onChange={(heldRadius) => changeFitOptions({ heldRadius }, 'soon')}
        />
        <NumberField
          {...length}
          optional
          label="Point accuracy"
          placeholder="From scatter"
          help="One standard deviation of a shot. It lets as few as five points be tested."
          rule={positive}
          value={options.accuracy}
          onChange={(accuracy) => changeFitOptions({ accuracy }, 'soon')}
        />
      </Disclosure>
      <Disclosure label="Target offset" summary={targetOffsetSummary(options, format)}>
        <NumberField
          {...length}
          label="Target to wall"
          help="For all points. Tap a point in the residuals to give it an offset of its own."
          rule={notNegative}
          value={Math.abs(options.radialOffset)}
          onChange={(distance) => {
            setChosenSide(side);
            changeFitOptions({ radialOffset: side * distance || 0 }, 'soon');
          }}
        />
        <SegmentsRow
          label="The target stood"
          options={TARGET_SIDES}
          value={side}
          onChange={(next) => {
            setChosenSide(next);
            changeFitOptions({ radialOffset: next * Math.abs(options.radialOffset) || 0 });
          }}
        />
        <NumberField
          {...length}
          signed
          label="Along the normal"
          help="Target to surface. On a level ring, a target 0.1 above the surface is -0.1."
          value={options.normalOffset}
          onChange={(normalOffset) => changeFitOptions({ normalOffset }, 'soon')}
        />
      </Disclosure>
    </Group>
  );
}
