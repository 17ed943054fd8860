import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Subject } from '../../analysis/subject';
import type { Shape } from '../../fitting/fit';
import type { Comparison, Remedy, Statement } from '../../presentation/facts';
import { unbroken } from '../../presentation/format';
import { TABLES } from '../../presentation/words/results';
import { applyRemedy, fitShape } from '../../state/remedy-actions';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { TableHead, TableRow } from '../../ui/table';
import { useTableLayout } from '../../ui/table-layout';
import { RADIUS, useColors } from '../../ui/theme';
import { goBack, openPage } from '../shared/routes';

/** Fits the surface, and goes to the screen that shows it. */
export async function showShape({ project, object, scope }: Subject, shape: Shape): Promise<void> {
  const isOnItsScreen = scope === object?.object.shell?.id;
  if (isOnItsScreen && shape === 'circle') goBack();
  const ownScreen = await fitShape(object?.object.id ?? null, shape);
  if (ownScreen !== null && !isOnItsScreen) openPage(project.id, 'results', ownScreen);
}

function follow(remedy: Remedy, subject: Subject): void {
  if (remedy.act === 'open') openPage(subject.project.id, 'results', remedy.scope);
  else if (remedy.act === 'group') openPage(subject.project.id, 'rings');
  else if (remedy.act === 'shape') void showShape(subject, remedy.shape);
  else applyRemedy(remedy);
}

function ComparisonView({ unit, headings, rows }: Comparison): ReactElement {
  const longest = Math.max(
    ...[...headings, ...rows.flatMap(({ cells }) => cells)].map((cell) => cell.length),
  );
  // The card's own margins take the room of one control.
  const layout = useTableLayout(7, [longest, longest], 1);
  return (
    <View testID="comparison" style={{ backgroundColor: useColors().group, borderRadius: RADIUS }}>
      <TableHead layout={layout} name={TABLES.allIn(unit)} cells={headings} />
      {rows.map((row) => (
        <TableRow key={row.name} dense layout={layout} {...row} />
      ))}
    </View>
  );
}

interface Props {
  readonly statements: readonly Statement[];
  readonly subject: Subject;
  readonly onRemedy?: (remedy: Remedy) => void;
}

export function Statements({ statements, subject, onRemedy }: Props): ReactElement[] {
  return statements.map(({ tone, title, detail, advice, comparison, remedies = [] }) => (
    <Banner key={title} tone={tone} title={title} detail={unbroken(detail)} advice={advice}>
      {comparison && <ComparisonView {...comparison} />}
      {remedies.length > 0 && (
        <ButtonRow>
          {remedies.map((remedy) => (
            <Button
              key={remedy.label}
              kind={remedy.weight}
              label={remedy.label}
              onPress={() => {
                onRemedy?.(remedy);
                follow(remedy, subject);
              }}
            />
          ))}
        </ButtonRow>
      )}
    </Banner>
  ));
}
