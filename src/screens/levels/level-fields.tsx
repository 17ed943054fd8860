import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LEVEL_NOISE_METRES } from '../../analysis/settlement/of-list';
import { readLevels } from '../../formats/levels/read-levels';
import type { Format } from '../../presentation/format';
import { levelsProblemStatement } from '../../presentation/trades/level-list';
import { LEVELS } from '../../presentation/words/levels';
import { POINTS } from '../../presentation/words/points';
import { ELEVATION_UNITS, type LevelList } from '../../project/levels';
import { conversionFactor } from '../../project/units';
import { changeLevels, loadLevels, pasteLevels, setLevelsText } from '../../state/level-actions';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { SegmentsRow } from '../../ui/choice';
import { Group } from '../../ui/group';
import { NumberField, positive } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { TextArea } from '../../ui/text-field';
import { UnitField } from '../input/coordinate-fields';
import { shellFields, SmallField } from '../options/value-fields';

const UNITS = ELEVATION_UNITS.map((value) => ({ value, label: value }));

export function LevelFields({
  list,
  format,
}: {
  readonly list: LevelList;
  readonly format: Format;
}): ReactElement {
  const { text, unit, elevationUnit, accuracy } = list;
  const { problem, statedUnit } = useMemo(
    () => readLevels(text, unit, elevationUnit),
    [text, unit, elevationUnit],
  );
  return (
    <>
      <Group padded>
        <TextArea
          label={LEVELS.text}
          placeholder={LEVELS.textHint}
          value={text}
          onChange={(typed) => setLevelsText(typed, { isTyped: true })}
          style={styles.area}
        />
        <ButtonRow>
          <Button icon={ClipboardPaste} label={POINTS.paste} onPress={() => void pasteLevels()} />
          <Button icon={FileText} label={POINTS.load} onPress={() => void loadLevels()} />
        </ButtonRow>
      </Group>
      {problem && <Banner {...levelsProblemStatement(problem)} />}
      <Group>
        {statedUnit ? (
          <Row
            label={LEVELS.elevationUnit}
            detail={LEVELS.unitOfHeading}
            value={statedUnit === 'foot' ? 'ft' : statedUnit}
          />
        ) : (
          <SegmentsRow
            label={LEVELS.elevationUnit}
            options={UNITS}
            value={elevationUnit ?? (unit === 'usft' ? 'ft' : unit)}
            onChange={(chosen) => changeLevels({ elevationUnit: chosen })}
          />
        )}
        <SmallField
          {...LEVELS.accuracy}
          format={format}
          placeholder={format.smallNumber(LEVEL_NOISE_METRES * conversionFactor('m', unit))}
          value={accuracy}
          onChange={(value) => changeLevels({ accuracy: value })}
        />
      </Group>
      <Group title={LEVELS.tank}>
        <UnitField
          value={unit}
          onChange={(chosen) =>
            changeLevels({ unit: chosen, accuracy: accuracy && accuracy * conversionFactor(unit, chosen) })
          }
        />
        <NumberField
          optional
          label={LEVELS.diameter}
          rule={positive}
          unit={format.unit}
          value={list.diameter}
          onChange={(diameter) => changeLevels({ diameter })}
        />
        {shellFields(list, format.unit, changeLevels)}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ area: { height: 160 } });
