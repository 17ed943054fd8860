import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOf, type Format } from '../../presentation/format';
import { verdictOf, withAndWithout } from '../../presentation/verdict';
import type { FittedRing } from '../../analysis/evaluation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TableHead, TableRow, useTableLayout } from '../../ui/table';
import { RADIUS, useColors } from '../../ui/theme';

interface Props {
  readonly result: FittedRing;
  readonly format: Format;
  readonly onExclude: (pointIds: number[]) => void;
}

export function SuspectCard({ result, format, onExclude }: Props): ReactElement {
  const { fit, points } = result;
  const rows = withAndWithout(fit, format);
  const longest = Math.max(...rows.flatMap(({ cells }) => cells.map((cell) => cell.length)));
  // The card's own margins take the room of one control.
  const layout = useTableLayout(7, [longest, longest], 1);
  const { group } = useColors();
  const label =
    fit.suspects.length === 1
      ? `Exclude ${points[fit.suspects[0].index].label}`
      : `Exclude ${fit.suspects.length === 2 ? 'both' : `all ${countOf(fit.suspects.length, 'point')}`}`;
  return (
    <Banner {...verdictOf(result, format)}>
      {fit.withoutSuspects?.movesAnswer && (
        <View testID="with-and-without" style={{ backgroundColor: group, borderRadius: RADIUS }}>
          <TableHead layout={layout} name={format.unit} cells={['With', 'Without']} />
          {rows.map((row) => (
            <TableRow key={row.name} dense layout={layout} {...row} />
          ))}
        </View>
      )}
      <Button
        kind="filled"
        label={label}
        onPress={() => onExclude(fit.suspects.map(({ index }) => points[index].id))}
      />
    </Banner>
  );
}
