import {
  BOWED_TOWER,
  evenly,
  flangePairText,
  linesOf,
  settled,
  shotsRound,
  squatTunnelText,
  stackText,
  sweptTankText,
} from '../test/trades';
import { expect, test } from './fixtures';

/** With PICTURES set, saves the whole of a long screen. */
async function picture({ page }, name, height = 3300) {
  if (!process.env.PICTURES) return;
  const size = page.viewportSize();
  await page.setViewportSize({ ...size, height });
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `test-results/trades/${name}.png`, animations: 'disabled' });
  await page.setViewportSize(size);
}

async function fill(app, values) {
  for (const [label, value] of Object.entries(values))
    await app.page.getByRole('textbox', { name: label }).fill(String(value));
}

async function asKind(app, text, kind, design) {
  await app.compute(text);
  await app.adjust('kind');
  await app.choose(kind);
  await app.adjust('design');
  await fill(app, design);
  await picture(app, `${kind}-design`);
  await app.tap('Close');
}

const STEEL = { 'Shell height': 12, 'Yield strength': 235, "Young's modulus": 200000 };

test('a list of levels gives its settlement, a CSV file, and is kept', async ({ app, page }) => {
  await app.newProject();
  await picture(app, 'empty');
  await app.tap(/^No points to fit/);
  await app.tap(/^Tank levels/);
  const levels = evenly(16).map(
    (_, k) => `${k + 1} ${Math.round(10_000 + 1000 * settled((k * Math.PI) / 8)) - (k === 5 ? 40 : 0)}`,
  );
  await expect(app.field('Stations and elevations')).toBeVisible();
  await app.paste(['Station Elevation (mm)', ...levels].join('\n'));
  await expect(app.text(/Give the tank's diameter/)).toBeVisible();
  await fill(app, { Diameter: 30, ...STEEL });
  await picture(app, 'levels');
  await app.tap('Compute');
  await expect(app.byId('answer')).toContainText('At station 6');
  await expect(app.text('Settlement is over the allowable')).toBeVisible();
  await expect(app.fact('Allowable S')).toContainText('18.7 mm');
  await picture(app, 'levels-result');
  const { content } = await app.download(() => app.text('Settlement as CSV').tap());
  expect(content).toMatch(/\n6,112.50,.*Over the allowable S/);
  await page.goto('/');
  await expect(app.text(/16 tank levels/)).toBeVisible();
});

test("a scan of a tank's edge gives its settlement on a curve", async ({ app }) => {
  await asKind(app, linesOf(shotsRound(evenly(300), { height: settled, sigma: 0.002 })), 'Tank', STEEL);
  await app.choose('Plots and form');
  await expect(app.fact('Curvature ratio')).toContainText('Within tolerance');
  await picture(app, 'scan');
});

test('a pair of flanges gives its alignment, and each its holes', async ({ app }) => {
  const design = { 'Offset, at most': 1.5, 'Number of holes': 12, 'True position, at most': 3 };
  await asKind(app, flangePairText({ 4: [0, 0.004], 7: [0.0005, 0] }), 'Flange', design);
  await expect(app.text('The pair is outside your tolerance')).toBeVisible();
  await expect(app.fact('Widest gap at')).toContainText("12 o'clock");
  await picture(app, 'pair');
  await app
    .byId(/^(ring|object)-row$/)
    .first()
    .tap();
  await expect(app.byId('figure-row').first()).toContainText(/A5.*Outside tolerance/);
  await picture(app, 'holes');
  await app.choose('Set out');
  await app.tap(/^Use the design's number of holes/);
  await expect(app.byId('division-point')).toHaveCount(12);
});

test('a tunnel lists its most oval ring first, and opens it', async ({ app }) => {
  await asKind(app, squatTunnelText(12), 'Tunnel', { 'Design radius': 3, 'Radial, ±': 9 });
  await expect(app.fact('Largest ovality')).toContainText('48.0 mm');
  await picture(app, 'tunnel');
  await app.byId('figure-row').first().tap();
  await app.choose('Plots and form');
  await expect(app.fact('Horizontal diameter')).toContainText('6.024 m');
});

test('a tower takes a design radius for each section, and shows its bow', async ({ app }) => {
  await asKind(app, BOWED_TOWER, 'Tower', { 'Lean, at most': 2 });
  await app.adjust('design');
  await app.text('A design radius for each section').tap();
  await fill(app, { 'Section 3': 2.79 });
  await picture(app, 'radii');
  await app.tap('Close');
  await expect(app.fact('Worst radius deviation')).toContainText('+10.0 mm');
  await expect(app.text(/The top is within your tolerance/)).toBeVisible();
  await picture(app, 'tower');
});

test("a swept tank's shell is unrolled, cut into courses and coloured in 3D", async ({ app, page }) => {
  await asKind(app, sweptTankText(2500, { arcDeg: 300 }), 'Tank', {
    'Wall out of plumb': 1,
    'Radial, ±': 39,
  });
  await app.adjust('design');
  await app.text(/^Their heights/).tap();
  for (const place of [1, 2, 3]) {
    await app.text('Add a course').tap();
    await fill(app, { [`Top of course ${place}`]: 50 + 2.5 * place, [`Course ${place}, ±`]: 20 });
  }
  await picture(app, 'courses');
  await app.tap('Close');
  await expect(app.text('The wall is too far out of plumb')).toBeVisible();
  await picture(app, 'swept');
  await page.getByRole('img', { name: /^The shell, unrolled/ }).tap();
  await expect(app.text(/^Point S\d+/)).toBeVisible();
  await app.tap('Close');
  await app.choose('Plots and form');
  await expect(app.fact('Courses outside their tolerance')).toContainText('2 of 4');
  await picture(app, 'swept-form');
  await app.tap('Open 3D');
  await expect(page.getByRole('img', { name: /^Blue is inward/ })).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible();
  await picture(app, 'swept-3d', 800);
});

test('a tank shot in rings takes a tolerance for each course', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const rings = [0, 1, 2, 3].map((k) => ({
    sigma: 0.001,
    bulge: (bearing) => 0.005 * (k + 1) * Math.cos(3 * bearing + k / 3),
  }));
  await asKind(app, stackText(rings, 2.5, 16), 'Tank', { 'Radial, ±': 39 });
  await app.adjust('design');
  await app.text('A radial tolerance for each course').tap();
  await fill(app, { 'Course 2, ±': 8 });
  await app.tap('Close');
  await expect(app.text(/^Course 2. Allowed/)).toBeVisible();
  await picture(app, 'ringed');
});

test('the Design sheet says what to do about a finding', async ({ app, page }) => {
  await app.example('flange');
  await app.adjust('design');
  await fill(app, { 'Number of holes': 7 });
  await expect(page.getByRole('dialog')).toContainText(/do not fit 7 holes.*Count the holes/);
});
