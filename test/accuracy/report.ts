// Prints the figures of docs/method.md: npm run accuracy [jobs a way] [first seed]
import { hasReferenceData } from '../reference-data';
import { WAYS } from '../simulator/ways';
import { percentage, realRingFigures, SIMULATED_FIGURES } from './figures';
import { nistSets, tanks, tunnelRings } from './published';
import { arcFigures, offLeanPerMille, offNist, offPublished } from './real-data';
import { fitPoints } from './shots';
import { measureWay, missedTargets } from './ways';

const jobs = Number(process.argv[2] ?? 1000);
// The tests, and the choice of the limits, use lower seeds.
const firstSeed = Number(process.argv[3] ?? 200_001);

const row = (...cells) => console.log(`| ${cells.join(' | ')} |`);
const heading = (...cells) => console.log(`\n| ${cells.join(' | ')} |\n|${'---|'.repeat(cells.length)}`);
const worst = (items, measure) => Math.max(...items.map(measure));

function printWays() {
  heading(
    'Simulated way of shooting',
    'Confidently wrong, %',
    'Covered, %',
    'Asks, %',
    'False alarms, %',
    'Median ±, mm',
  );
  let wrong = 0;
  for (const way of WAYS) {
    const measured = measureWay(way, jobs, firstSeed);
    const cell = (name) =>
      measured[name].toFixed(1) + (missedTargets(way, measured).includes(name) ? ' (missed)' : '');
    row(
      way.name,
      cell('wrong'),
      cell('covered'),
      cell('asks'),
      way.clean ? cell('alarms') : '',
      cell('median95mm'),
    );
    wrong += measured.wrong / WAYS.length;
  }
  row('All ways', wrong.toFixed(2) + (wrong < 0.5 ? '' : ' (missed)'), '', '', '', '');
}

function printRules() {
  heading('Simulated', 'Target, %', 'Measured, %');
  for (const figure of SIMULATED_FIGURES) {
    const measured = percentage(figure, 3 * jobs);
    const missed = measured < figure.least || measured > figure.most;
    row(figure.name, `${figure.least} to ${figure.most}`, measured.toFixed(2) + (missed ? ' (missed)' : ''));
  }
}

function printRealData() {
  heading('Reference data', 'Measured');
  for (const shape of ['circle', 'cylinder', 'cone', 'sphere']) {
    const results = nistSets()
      .filter((set) => set.shape === shape)
      .map(offNist);
    const fitted = results.filter(({ failure }) => !failure);
    row(
      `NIST ${shape}s, geometric, ${fitted.length} of ${results.length} fitted: worst difference, as a share of the size`,
      worst(fitted, ({ share }) => share).toExponential(1),
    );
  }
  const { falseAlarms, blundersFound } = realRingFigures();
  const inMm = (metres) => `${(1000 * metres).toFixed(2)} mm`;
  row(
    '108 tunnel rings: worst centre or radius',
    inMm(worst(tunnelRings(), (ring) => offPublished(fitPoints(ring.points).fit, ring))),
  );
  row('Tunnel rings with a suspect', `${falseAlarms.toFixed(1)}%`);
  row('A 0.2 m radial blunder on each tunnel point in turn is found', `${blundersFound.toFixed(1)}%`);
  const lone = tanks().filter(({ file }) => file.startsWith('one-'));
  row(
    `${lone.length} whole files of one tank: worst radius`,
    inMm(worst(lone, ({ wholeFile, radius }) => Math.abs(fitPoints(wholeFile).fit.radius - radius))),
  );
  row(`${tanks().length} tanks: worst lean`, `${worst(tanks(), offLeanPerMille).toFixed(1)} mm/m`);
  const { count, covered, wrong, median95mm } = arcFigures();
  row(
    `${count} arcs of 150° from those tanks`,
    `${covered} covered, ${wrong} confidently wrong, median ±${median95mm.toFixed(0)} mm`,
  );
}

printWays();
if (hasReferenceData) printRealData();
printRules();
