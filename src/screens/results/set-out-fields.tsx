import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import type { Layout } from '../../analysis/staking/stakeout';
import { capitalised, type Format } from '../../presentation/format';
import { setOutSummary } from '../../presentation/option-summaries';
import { offsetNote, standardStart, startNote, wordsOf } from '../../presentation/ring/set-out-facts';
import { asDiameter } from '../../presentation/words/options';
import { SET_OUT } from '../../presentation/words/set-out';
import { changeLayout, flipLayout } from '../../project/edit-staking';
import { MAX_FIRST_NUMBER, MAX_PARTS, MIN_PARTS, type SetOutOptions } from '../../project/objects';
import { updateProject } from '../../state/project-actions';
import { CheckboxRow } from '../../ui/checkbox';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { NumberField, wholeBetween } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { Chooser } from '../shared/chooser';
import { inRange, isRadius } from '../shared/number-rules';

const MAX_PREFIX_LENGTH = 12;

export function SetOutFields({
  result,
  format,
}: {
  readonly result: Layout;
  readonly format: Format;
}): ReactElement {
  const { id, setOut: options } = result.ring;
  const { circle, startPoint, endPoint, hasNorth } = result.setOut;
  const fitted = 'fit' in result ? result : null;
  const designRadius = fitted?.design.designRadius;
  const holeCount = fitted?.object.design.holeCount ?? null;
  const words = wordsOf(result);
  const [choosingStart, setChoosingStart] = useState(false);
  const { startFrom } = options;
  const type = (change: Partial<SetOutOptions>): void =>
    updateProject((project) => changeLayout(project, id, change), 'soon');
  const choose = (change: Partial<SetOutOptions>): void =>
    updateProject((project) => changeLayout(project, id, change));

  return (
    <>
      <Group>
        <NumberField
          signed
          label={SET_OUT.offset}
          rule={inRange}
          unit={format.unit}
          help={offsetNote(result, format)}
          value={options.offset}
          onChange={(offset) => type({ offset })}
        />
        <Row
          icon={ArrowUpDown}
          tone="tint"
          label={SET_OUT.flip}
          detail={SET_OUT.flipDetail(endPoint !== null)}
          onPress={() => updateProject((project) => flipLayout(project, id))}
        />
        <NumberField
          optional
          label={words.secondRadius}
          help={asDiameter(options.radius, format) ?? SET_OUT.radiusHelp}
          unit={format.unit}
          placeholder={format.number(circle.radius)}
          rule={isRadius}
          value={options.radius}
          onChange={(radius) => type({ radius })}
        />
        {!!designRadius && options.radius === null && (
          <Row
            tone="tint"
            label={SET_OUT.useDesignRadius}
            value={format.length(designRadius)}
            onPress={() => choose({ radius: designRadius })}
          />
        )}
        <NumberField
          label={words.parts}
          help={SET_OUT.partsHelp}
          rule={wholeBetween(MIN_PARTS, MAX_PARTS)}
          value={options.parts}
          onChange={(parts) => type({ parts })}
        />
        {holeCount !== null && holeCount !== options.parts && (
          <Row
            tone="tint"
            label={SET_OUT.useHoleCount}
            value={String(holeCount)}
            onPress={() => choose({ parts: holeCount })}
          />
        )}
        <NumberField
          signed
          label={SET_OUT.startAngle}
          unit={format.angleUnit}
          help={startNote(result, format)}
          value={Number((options.startAngleDeg * format.angleScale).toPrecision(15))}
          onChange={(angle) => type({ startAngleDeg: angle / format.angleScale })}
        />
        <Disclosure label={SET_OUT.more} summary={setOutSummary(options, startPoint)}>
          <SegmentsRow<'default' | 'north' | 'point'>
            label={SET_OUT.startFrom}
            options={[
              { value: 'default', label: capitalised(standardStart(result, format)) },
              ...(hasNorth ? [{ value: 'north', label: SET_OUT.north } as const] : []),
              ...(fitted ? [{ value: 'point', label: SET_OUT.aPoint } as const] : []),
            ]}
            value={typeof startFrom === 'object' ? 'point' : startFrom}
            onChange={(start) => (start === 'point' ? setChoosingStart(true) : choose({ startFrom: start }))}
          />
          {startPoint && (
            <Row
              opens
              label={SET_OUT.startPoint}
              value={startPoint.label}
              onPress={() => setChoosingStart(true)}
            />
          )}
          <SegmentsRow
            {...SET_OUT.sense}
            value={options.clockwise}
            onChange={(clockwise) => choose({ clockwise })}
          />
          <CheckboxRow
            {...SET_OUT.straddle}
            checked={options.straddle}
            onChange={(straddle) => choose({ straddle })}
          />
          <TextField
            layout="inline"
            label={SET_OUT.prefix}
            autoCapitalize="characters"
            maxLength={MAX_PREFIX_LENGTH}
            value={options.prefix}
            onChange={(prefix) => type({ prefix })}
          />
          <NumberField
            label={SET_OUT.firstNumber}
            rule={wholeBetween(0, MAX_FIRST_NUMBER)}
            value={options.firstNumber}
            onChange={(firstNumber) => type({ firstNumber })}
          />
        </Disclosure>
      </Group>
      {choosingStart && fitted && (
        <Chooser
          title={SET_OUT.chooseStart}
          choices={fitted.points.map(({ id: key, label, code }) => ({
            key,
            label,
            value: code ?? undefined,
          }))}
          onChoose={(pointId) => choose({ startFrom: { pointId } })}
          onClose={() => setChoosingStart(false)}
        />
      )}
    </>
  );
}
