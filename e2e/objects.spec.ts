import { LEVEL_RING, scheduleText, shotsText } from '../test/jobs';
import { hasReferenceData, referencePath, referenceText } from '../test/reference-data';
import { pileField } from '../test/simulator/sites';
import { expect, test, textFile } from './fixtures';

for (const file of ['two.txt', 'three.txt', 'six.txt']) {
  test(`${file} opens as a plan and a table of exactly its tanks`, async ({ app, page }) => {
    test.skip(!hasReferenceData, 'needs the reference data');
    const rows = referenceText('tanks/computed.csv')
      .split('\n')
      .filter((line) => line.startsWith(file));
    const expected = rows.map((line) => Number(line.split(',')[4])).sort((a, b) => a - b);
    await app.computeFile(referencePath(`tanks/${file}`));
    await expect(page.getByRole('img', { name: /^Plan/ })).toBeVisible();
    await expect(app.byId('object-row')).toHaveCount(expected.length);
    const radii = (await app.byId('object-row').allTextContents()).map((text) =>
      Number(/^\d(\d+\.\d{3})/.exec(text)[1]),
    );
    radii
      .sort((a, b) => a - b)
      .forEach((radius, i) => expect(Math.abs(radius - expected[i])).toBeLessThanOrEqual(0.02));
  });
}

test('200 unnamed piles go from file to a table against their schedule in ten taps', async ({
  app,
  page,
}) => {
  const { shots, schedule, objects } = pileField(4, 200);
  await page.addInitScript(() =>
    addEventListener('touchend', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await app.computeFile(textFile(shotsText(shots)));
  await app.pickFile(/^Load a schedule/, textFile(scheduleText(schedule), 'schedule.csv'));
  await expect(app.fact('Matched to the schedule')).toContainText(`${objects.length} of 200`);
  await app.adjust('design');
  await app.field('From its place, at most').fill('75');
  await app.tap('Close');
  await expect(app.byId('object-row').first()).toContainText('Outside tolerance, in position');
  const filesChosen = 2;
  expect((await page.evaluate(() => window.taps)) + filesChosen).toBeLessThanOrEqual(10);

  await app.tap('Export');
  const { content } = await app.download(() => app.tap(/^Object table/));
  expect(content.trim().split('\n')).toHaveLength(201);
});

test('a schedule with east and north swapped is named, and one tap mends it', async ({ app }) => {
  const { shots, schedule, objects } = pileField(2, 20);
  await app.compute(shotsText(shots));
  await app.pickFile(
    /^Load a schedule/,
    textFile(schedule.map(({ name, x, y, z }) => [name, y, x, z].join()).join('\n')),
  );
  await expect(app.text('The schedule has east and north swapped')).toBeVisible();
  await app.tap('Swap E and N of the schedule');
  await expect(app.fact('Matched to the schedule')).toContainText(`${objects.length} of 20`);
});

test('the table of objects filters and sorts, and a row opens its object', async ({ app }) => {
  await app.example('pile group');
  await app.choose('Outside');
  await expect(app.byId('object-row')).toHaveText([/^C2/]);
  await app.choose('All');
  await app.field('Find by name').fill('b');
  await app.tap(/^Sort by/);
  await app.tap('Off mm, largest first');
  const offs = (await app.byId('object-row').allInnerTexts()).map((text) => Number(text.split('\n')[3]));
  expect(offs).toHaveLength(4);
  expect(offs).toEqual([...offs].sort((a, b) => b - a));
  await app.byId('object-row').first().tap();
  await expect(app.byId('answer')).toContainText(`Out of position${offs[0].toFixed(1)} mm`);
});

test('objects are named, merged, split and deleted, and an option goes to all of them', async ({
  app,
  page,
}) => {
  await app.example('tank farm');
  await app.byId('object-row').last().tap();
  await app.adjust('target');
  await app.field('Target to wall').fill('0.1');
  await app.tap('Use these for all 4 objects');
  await app.tap('Close');
  await app.tap(/^Rename, merge/);
  await app.field('Name').fill('TK');
  await app.field('Name').fill('1');
  await expect(app.text(/^Another ring or object has this name/)).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Tank 3' })).toBeVisible();
  await app.field('Name').fill('Slops');
  await app.tap('Merge into another object');
  await app.tap('Tank 2');
  await app.tap('No, two rings of one object');
  await expect(app.text('3 tanks, 4 rings, arranged by hand')).toBeVisible();
  await app.tap(/^Tank 2/);
  await page.getByRole('checkbox', { name: 'Choose Course Slops' }).tap();
  await app.tap('Make an object of these');
  await app.tap(/^Tank 1/);
  await app.tap('Delete this object');
  await app.tap('Show the result');
  await expect(app.byId('object-row')).toHaveText([/^411\.600/, /^27\.600/, /^Slops5\.350/]);
  await expect(app.text(/73 points lie on no object/)).toBeVisible();
});

test('an export covers one object or all', async ({ app }) => {
  await app.example('tank farm');
  await app.byId('object-row').first().tap();
  await app.tap('Export');
  const linesOf = async () => (await app.download(() => app.tap(/^TXT/))).content.trim().split('\n');
  expect(await linesOf()).toHaveLength(8);
  await app.choose('The whole project');
  expect(await linesOf()).toHaveLength(32);
});

test("a kind puts its own figure first, in the trade's words", async ({ app }) => {
  await app.compute(LEVEL_RING);
  await app.choose('Plots and form');
  await expect(app.fact('Roundness')).toBeVisible();
  await expect(app.text(/^Settlement/)).toHaveCount(0);
  await app.choose('Fit');
  await app.adjust('kind');
  await app.choose(/^Flange/);
  await expect(app.byId('answer')).toContainText('Diameter6.000 m');
  await app.choose('Set out');
  await expect(app.field('Holes')).toHaveValue('8');
  await app.choose('Fit');
  await app.adjust('kind');
  await app.choose(/^Tank/);
  await app.choose('Plots and form');
  await expect(app.fact('Largest S')).toBeVisible();
});

test('Add row chooses its ring, and Compute leaves it there', async ({ app }) => {
  await app.example('chimney');
  await app.tap('Back');
  await app.tap('Add row');
  for (const [name, value] of Object.entries({ ID: 'X1', E: '2453.168', N: '1829.999', H: '121.5' }))
    await app.field(name).fill(value);
  await app.tap(/^Ring/);
  await app.tap('Section 2');
  await app.tap('Save');
  await app.tap('Compute');
  await app.tap(/^5 sections, arranged by hand/);
  await expect(app.button(/^Section 2/)).toContainText('11 points');
});

test('a design centre beyond any grid is refused', async ({ app }) => {
  await app.compute('A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5');
  await app.adjust('design');
  await app.field('Design centre X').fill('1e300');
  await expect(app.text(/^Enter a number of at most/)).toBeVisible();
});
