import { pileGroup } from '../src/presentation/simulated/sites';
import { createProject } from '../src/project/project';
import { hasReferenceData, referencePath } from '../test/reference-data';
import { asText, NOW } from '../test/simulate';
import { flangePairText } from '../test/trades';
import { expect, test, textFile } from './fixtures';
import { printed } from './printing';

const MOST_TAPS = 15;

const { survey, schedule } = pileGroup(createProject('id', 'Piles', NOW));
const SCHEDULE = [
  'Pile,E,N,Cut-off',
  ...schedule.piles.map(({ name, x, y, cutOff }) => [name, x, y, cutOff]),
].join('\n');

const JOBS = {
  'a real tank': {
    file: referencePath('tanks/one-a.txt'),
    kind: 'Tank',
    limits: { 'Radial, ±': 57, 'Wall out of plumb': 10, 'Lean, at most': 5 },
    row: /Lean.*m[12]\.\d\d ± \d\.\d\d mm\/m5 mm\/mPass/,
    mostPages: 4,
  },
  'the real chimney': {
    file: referencePath('rings/chimney.csv'),
    limits: { 'Lean, at most': 2 },
    row: /Lean.*4\.2\d ± \d\.\d\d mm\/m2 mm\/mFail/,
    mostPages: 2,
  },
  'the real tunnel': {
    file: referencePath('rings/tunnel-points.csv'),
    design: [/^Load a design axis/, referencePath('rings/tunnel-design-axis.csv')],
    limits: { 'From the axis, at most': 75 },
    row: /Centre from the design axis.*75\.0 mm(Pass|Fail)/,
    mostPages: 7,
  },
  'a simulated flange pair': {
    file: textFile(flangePairText({ 4: [0, 0.004] })),
    kind: 'Flange',
    limits: { 'Offset, at most': 1.5, 'Number of holes': 12, 'True position, at most': 3 },
    row: /offset2\.0 ± 0\.\d mm1\.5 mmFail/,
    mostPages: 6,
  },
  'a simulated pile group': {
    file: textFile(`ID,E,N,H\n${asText(survey.points, (i) => survey.points[i].label)}`),
    design: [/^Load a schedule/, textFile(SCHEDULE)],
    limits: { 'From its place, at most': 75 },
    row: /PositionPile C2\. 1 of 16 piles over.*75\.0 mmFail/,
    mostPages: 2,
  },
};

for (const [job, { file, kind, design, limits, row, mostPages }] of Object.entries(JOBS)) {
  test(`${job} goes from file to PDF in ${MOST_TAPS} taps`, async ({ app, page, context }) => {
    test.skip(typeof file === 'string' && !hasReferenceData, 'needs the reference data');
    // The system's picker and its print dialog take one tap each.
    const taps = [];
    page.on('filechooser', () => taps.push('picker'));
    await page.exposeFunction('noteTap', (what) => taps.push(what));
    await page.addInitScript(() => {
      addEventListener('touchstart', () => window.noteTap('app'), true);
      window.print = () => top.noteTap('print');
    });

    await app.computeFile(file);
    if (kind) {
      await app.adjust('kind');
      await app.choose(kind);
    }
    await app.adjust('design');
    if (design) await app.pickFile(...design);
    for (const [name, value] of Object.entries(limits))
      await page.getByRole('textbox', { name }).fill(String(value));
    await app.tap('Close');
    await app.tap('Export');
    await app.tap('PDF report');
    await app.choose('Details');
    const details = [
      'Job',
      'Client',
      'Site',
      'Instrument',
      'Coordinate system',
      'Height datum',
      'Surveyor',
      'Checker',
      'Company',
    ];
    for (const label of details) await app.field(label).fill(`Example ${label.toLowerCase()}`);
    await app.tap('Print or save as PDF');
    await expect.poll(() => taps.at(-1)).toBe('print');
    test.info().annotations.push({ type: 'taps', description: String(taps.length) });
    expect(taps).toContain('app');
    expect(taps.length).toBeLessThanOrEqual(MOST_TAPS);

    const sheet = await context.newPage();
    const html = await page.locator('#printed').getAttribute('srcdoc');
    expect(await printed(sheet, html, { name: 'Example job' })).toBeLessThanOrEqual(mostPages);
    await expect(sheet.locator('.limits tr').filter({ hasText: row })).toHaveCount(1);
    for (const label of details)
      await expect(sheet.locator('article').first()).toContainText(`Example ${label.toLowerCase()}`);
    expect(html).not.toMatch(/to set out/);
  });
}
