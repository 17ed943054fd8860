import { wholeOf } from '../src/analysis/subject';
import { CROWN_ARC, RING_AND_STATIONS, ROUNDED_RING, shotsText } from '../test/jobs';
import { hasReferenceData, referencePath } from '../test/reference-data';
import { projectFromText } from '../test/simulate';
import { WAYS } from '../test/simulator/ways';
import { expect, test } from './fixtures';

const wayNamed = (start) => WAYS.find(({ name }) => name.startsWith(start));
const figureIn = async (locator) => Number(/\d+\.\d+/.exec(await locator.textContent()));
const answerOf = (app) => figureIn(app.byId('answer'));

for (const [name, radius] of Object.entries({ a: 7.585, b: 4.5, c: 11.658, d: 5.225 })) {
  test(`the real tank one-${name} heads its result, with no other tap`, async ({ app }) => {
    test.skip(!hasReferenceData, 'needs the reference data');
    await app.computeFile(referencePath(`tanks/one-${name}.txt`));
    await expect(app.byId('answer')).toContainText(/^Radius\d/);
    expect(Math.abs((await answerOf(app)) - radius)).toBeLessThanOrEqual(0.01);
  });
}

test('stations are set aside by name; one comes back with a tap, and stays back', async ({ app, page }) => {
  await app.compute(RING_AND_STATIONS);
  await expect(app.byId('answer')).toContainText('5.000 m');
  await expect(app.text('4 shots off the object are set aside: S1, S2, S3, S4.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Include S2' }).tap();
  await expect(app.text(/^S2 does not fit the rest.*set aside: S1, S3, S4\./)).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('11.38,3,'))).toBe(true);
  await page.reload();
  await expect(app.text(/^S2 does not fit the rest/)).toBeVisible();
  await app.tap('Put all 3 shots back');
  await expect(app.text('Not one circle')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Exclude S2');
  await expect(app.byId('answer')).toContainText('5.000 m');
});

test('a wall that could be a tilted ring is asked about, on every way out, until one tap answers', async ({
  app,
  page,
}) => {
  const way = wayNamed('Clamped sweep over a plumb wall');
  const isAsked = ({ shots }) => wholeOf(projectFromText(shotsText(shots))).object.verdict === 'wallOrRing';
  const { shots, truth } = Array.from({ length: 100 }, (_, seed) => way.shoot(seed)).find(isAsked);
  const question = app.text('Shots on a plumb wall, or a tilted ring?');
  await app.compute(shotsText(shots));
  await expect(app.byId('comparison')).toContainText('Plumb wallTilted ring');
  await app.choose('Set out');
  await expect(question).toBeVisible();
  await app.tap('Export');
  await app.tap('PDF report');
  await expect(page.locator('#report')).toHaveAttribute('srcdoc', /plumb wall, or a tilted ring\?/);
  await app.tap('Back');
  await app.tap('Plumb wall');
  await expect(question).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Compute');
  await expect(app.text('Good fit')).toBeVisible();
  expect(await answerOf(app)).toBeCloseTo(truth.radius, 1);
});

test('converting to feet changes no verdict', async ({ app }) => {
  await app.compute(ROUNDED_RING);
  await expect(app.text('Good fit')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Unit and column order/);
  await app.choose(/^ft$/);
  await app.tap('Convert the numbers');
  await app.tap('Compute');
  await expect(app.byId('answer')).toContainText('40.501 ft');
  await expect(app.text('Good fit')).toBeVisible();
});

test('a doubtful tilt is told where the points are set out, and one tap holds it', async ({ app }) => {
  await app.compute(CROWN_ARC);
  await app.tap(/^Method and plane/);
  await app.field('Held radius').fill('2.75');
  await expect(app.byId('answer')).toContainText('2.750 m');
  await app.choose('Set out');
  await app.field('Offset').fill('1.5');
  await expect(app.fact('Uncertainty')).toContainText(/± \d{3}\.\d mm/);
  await app.tap('Hold vertical');
  await expect(app.button('Hold vertical')).toHaveCount(0);
  // Least squares in a vertical plane, worked out apart from the app. It is 12 mm from the true place.
  for (const [axis, value] of Object.entries({ X: 1001.319, Y: 2000.715, Z: 50 }))
    expect(await figureIn(app.fact(`Second centre ${axis}`))).toBe(value);
});

test('a long thin pipe opens as a cylinder', async ({ app }) => {
  await app.compute(shotsText(wayNamed('Long thin pipe').shoot(1).shots));
  await expect(app.fact('Length shot')).toBeVisible();
  expect(await answerOf(app)).toBeCloseTo(0.1, 2);
});

for (const [shape, way] of Object.entries({ cone: 'Hopper, all round', sphere: 'Gas holder from two' })) {
  test(`a ${shape} is offered, held to a tolerance, set out, drawn and exported`, async ({ app, page }) => {
    const { shots, truth } = wayNamed(way).shoot(2);
    await app.compute(shotsText(shots));
    await app.tap(`Fit a ${shape}`);
    await expect(app.text('Good fit')).toBeVisible();
    expect(await answerOf(app)).toBeCloseTo(truth.radius, 2);
    await app.adjust('design');
    await app.field('Radial, ±').fill('0.1');
    await app.tap('Close');
    await app.choose('Set out');
    await expect(app.text('Outside your tolerance')).toBeVisible();
    const { content } = await app.download(() => app.tap('Save TXT'));
    expect(content.trim().split('\n')).toHaveLength(8);
    await app.field('Offset').fill('-500');
    await expect(app.text('There is no circle to set out')).toBeVisible();
    await app.tap('Open 3D');
    await expect(page.locator('canvas')).toBeVisible();
  });
}

test('a target offset of 38 m is asked about, and an empty field is none', async ({ app }) => {
  await app.compute(RING_AND_STATIONS);
  await app.adjust('target');
  for (const typed of ['3', '38']) await app.field('Target to wall').fill(typed);
  await expect(app.text('Is the offset really 38 m?')).toBeVisible();
  await expect(app.byId('answer')).toContainText('5.000 m');
  await app.tap('Use 38 mm');
  await expect(app.byId('answer')).toContainText('5.038 m');
  await app.field('Target to wall').clear();
  await expect(app.byId('answer')).toContainText('5.000 m');
});

test("a file's own target offsets are said to be in force, until the user drops them", async ({ app }) => {
  await app.newProject();
  await app.field('Coordinates').fill(
    `ID,X,Y,Z,Target offset\n${RING_AND_STATIONS.split('\n', 6)
      .map((line) => `${line.replaceAll(' ', ',')},0.02`)
      .join('\n')}`,
  );
  await app.tap('Compute');
  await expect(app.byId('adjust-target')).toContainText('By point');
  await app.adjust('target');
  await app.field('Target to wall').fill('0.05');
  await expect(app.text('6 of 6 points have offsets of their own')).toBeVisible();
  await expect(app.byId('answer')).toContainText('5.020 m');
  await app.tap('Use the values below for all');
  await expect(app.byId('answer')).toContainText('5.050 m');
});
