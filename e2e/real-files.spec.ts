import { grouped } from '../src/presentation/format';
import { READ_FAILURES } from '../src/presentation/read-failures';
import { REFERENCE_ANSWERS } from '../test/reference-answers';
import { hasReferenceData, referencePath } from '../test/reference-data';
import { expect, test } from './fixtures';

test.skip(!hasReferenceData, 'needs the reference data');

const load = (app, button, name) => app.pickFile(button, referencePath(`formats/${name}`));

for (const [name, answer] of REFERENCE_ANSWERS) {
  const [, count] = /^(\d+) points/.exec(answer) ?? [];
  if (!count && !READ_FAILURES[answer]) continue;
  test(`the real file ${name} gives ${count ?? 'no'} points`, async ({ app }) => {
    await app.newProject();
    await load(app, 'Load TXT', name);
    if (name.endsWith('.xlsx')) await app.tap(/Import Wriggle Data/);
    const shown = count
      ? new RegExp(`(^|Import )${grouped(Number(count))} points`)
      : READ_FAILURES[answer][0];
    await expect(app.text(shown).first()).toBeVisible();
  });
}

for (const [name, choices, shown] of [
  ['tunnel_two_sheets.xlsx', [/Import Tunnel Axis/], /9842\.000.*13454\.297/],
  ['alignment_civil3d.xml', [], /0\.000.*748\.436/],
  ['alignments_stratis.xml', [/^A1\b/, /^Z1\b/], /-75\.932.*343\.768/],
]) {
  test(`the real file ${name} gives a design axis`, async ({ app }) => {
    await app.example('tunnel');
    await app.adjust('design');
    await load(app, /^Load a design axis/, name);
    for (const choice of choices) await app.tap(choice);
    await expect(app.text(shown)).toBeVisible();
  });
}

test('the real pile_schedule.xlsx gives a schedule', async ({ app }) => {
  await app.example('pile group');
  await app.adjust('design');
  await load(app, /^Load a schedule/, 'pile_schedule.xlsx');
  await expect(app.text(/3,137 (piles|rows)/).first()).toBeVisible();
});
