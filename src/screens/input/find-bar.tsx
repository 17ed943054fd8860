import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { POINTS } from '../../presentation/words/points';
import { countCodes } from '../../project/find-points';
import type { SurveyPoint } from '../../project/project';
import { Button } from '../../ui/button';
import { CheckboxRow, withTick } from '../../ui/checkbox';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { SPACE } from '../../ui/theme';
import type { Search } from './use-search';

interface Props {
  readonly points: readonly SurveyPoint[];
  readonly search: Search;
}

function CodeSheet({ points, search, onClose }: Props & { readonly onClose: () => void }): ReactElement {
  const { query, setQuery, matches } = search;
  const codes = countCodes(points);
  const typed = typeof query === 'string' ? query.split(',').map((word) => word.trim().toLowerCase()) : [];
  const ticked =
    typeof query === 'string'
      ? codes.flatMap(({ code }) => (typed.includes(code.toLowerCase()) ? code : []))
      : query;
  const footer = (
    <Button kind="filled" label={POINTS.showFound((matches ?? points).length)} onPress={onClose} />
  );
  return (
    <Sheet holdsList title={POINTS.codesTitle} onClose={onClose} footer={footer}>
      <List
        items={codes}
        keyOf={({ code }) => code}
        renderRow={({ code, count }) => (
          <CheckboxRow
            label={code}
            detail={POINTS.withCode(count)}
            checked={ticked.includes(code)}
            onChange={(checked) => setQuery(withTick(ticked, code, checked))}
          />
        )}
      />
    </Sheet>
  );
}

export function FindBar({ points, search }: Props): ReactElement {
  const [isTicking, setTicking] = useState(false);
  const { query, setQuery } = search;
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label={POINTS.find}
          value={typeof query === 'string' ? query : query.join(', ')}
          onChange={setQuery}
        />
      </View>
      {points.some(({ code }) => code !== null) && (
        <Button snug label={POINTS.codes} onPress={() => setTicking(true)} />
      )}
      {isTicking && <CodeSheet points={points} search={search} onClose={() => setTicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  field: { flex: 1 },
});
