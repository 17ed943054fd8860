// Simulated jobs of every sort that a report is written for. Each gives its subject.
import { compute, refit } from '../src/analysis/compute';
import { subjectOf, subjectOfList, wholeOf } from '../src/analysis/subject';
import { writeExport } from '../src/formats/writing/exports';
import { seededRandom } from '../src/math/random';
import { atOnce } from '../src/math/steps';
import { DEGREE } from '../src/math/vector';
import { EXAMPLES } from '../src/presentation/examples';
import { outlineOf } from '../src/presentation/outline';
import { chosenSections } from '../src/presentation/report/sections';
import { summaryOf } from '../src/presentation/report/summary';
import { asEarlierSurvey, withEarlierSurvey } from '../src/project/earlier-surveys';
import { editRings } from '../src/project/edit-objects';
import { setIncluded } from '../src/project/edit-points';
import { createLevelList } from '../src/project/levels';
import { createProject, JOB_DETAIL_NAMES } from '../src/project/project';
import { DEFAULT_SETTINGS } from '../src/project/settings';
import { LEVEL_RING, shotsText, STRAIGHT_LINE } from './jobs';
import { pileGroup } from './piles';
import { formatOf } from './results';
import { asText, NOW, projectFromText, simulateTunnel } from './simulate';
import { WAYS } from './simulator/ways';
import { at, checked, DESIGN, designed, ticked, withSetup } from './staking/jobs';
import {
  BOWED_TOWER,
  evenly,
  flangePairText,
  settled,
  shotsRound,
  stackText,
  STEEL,
  sweptTankText,
} from './trades';

/** One blue pixel. */
export const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPj/HwADBwIAMCbHYQAAAABJRU5ErkJggg==';

export const reportOf = (subject, settings = {}) =>
  writeExport('html', subject, { ...DEFAULT_SETTINGS, ...settings }).file.content;

export function summaryFor(subject) {
  const format = formatOf(subject.project);
  const { chapters } = atOnce(outlineOf)(subject, format, { chapters: 0, sections: chosenSections(subject) });
  return atOnce(summaryOf)(subject, chapters[0], format);
}

const withCourses = (project, tolerances) =>
  editRings(project, null, () => ({
    courses: tolerances.map((tolerance, k) => ({ top: 50 + (10 * (k + 1)) / tolerances.length, tolerance })),
  }));

function surface(shape, radiusAt) {
  const random = seededRandom(4);
  const rises = Array.from({ length: 90 }, () => 8 * random() - 4);
  const shots = shotsRound(
    rises.map(() => 360 * random()),
    { radius: 0, height: (_, k) => rises[k], bulge: (_, k) => radiusAt(rises[k]), sigma: 0.001 },
  );
  return projectFromText(asText(shots.map(({ x, y, z }) => ({ x, y: z, z: y }))), { shape, rule: 'one' });
}

/** As much as a user can type, in the widest letters, on a tank with twenty limits. */
function wordy() {
  const text = sweptTankText(1500, { arcDeg: 250 }).replace(/^S/gm, 'WWW_SHELL_COURSE_タンク側板_');
  const design = { ...STEEL, plumbTolerance: 1, leanTolerance: 2, planeTolerance: 0.01 };
  const project = withCourses(
    projectFromText(text, { kind: 'tank', design }),
    evenly(20).map((_, k) => 0.002 + k / 1000),
  );
  const everyThird = project.survey.points.map(({ id }) => id).filter((id) => id % 3 === 0);
  const texts = ['WM '.repeat(40), '東京'.repeat(60), 'ЩЖ'.repeat(60)];
  const details = Object.fromEntries(JOB_DETAIL_NAMES.map((name, k) => [name, texts[k % 3]]));
  return {
    ...refit(setIncluded(project, everyThird, false), NOW),
    name: 'W'.repeat(60),
    details: { ...details, notes: 'Wet.\n'.repeat(90) },
  };
}

const staked = (project, scope, shot) =>
  checked(ticked(withSetup(project, at(40, 60, 6), at(0, 300)), scope, 0, 1), scope, shot);

function twoDates() {
  const [earlier, now] = [0, 1].map((moved) =>
    projectFromText(
      stackText(
        [0, 1, 2, 3].map((k) => ({ east: moved * 0.008 * k, radius: 3, sigma: 0.001, seed: k + 9 * moved })),
        10,
      ),
      { design: { leanTolerance: 2 } },
    ),
  );
  return withEarlierSurvey(now, { ...asEarlierSurvey(earlier, now, true), date: '2026-03-02' });
}

function wallOrRing() {
  const way = WAYS.find(({ name }) => name.startsWith('Clamped sweep over a plumb wall'));
  return Array.from({ length: 100 }, (_, seed) => projectFromText(shotsText(way.shoot(seed).shots))).find(
    (project) => wholeOf(project).object.verdict === 'wallOrRing',
  );
}

const PROJECTS = {
  ...Object.fromEntries(
    EXAMPLES.map(({ name, fill }) => [name, () => compute(fill(createProject('id', name, NOW)), NOW)]),
  ),
  'A swept tank': () =>
    withCourses(
      projectFromText(sweptTankText(1200), { kind: 'tank', design: { plumbTolerance: 5, leanTolerance: 5 } }),
      [0.013, 0.039, 0.039, 0.039],
    ),
  'A tank in rings': () =>
    projectFromText(
      stackText(
        [0, 1, 2, 3].map((k) => ({
          sigma: 0.001,
          height: (bearing) => 2.5 * k + settled(bearing),
          bulge: (bearing) => 0.005 * (k + 1) * Math.cos(3 * bearing + k / 3),
        })),
        2.5,
        16,
      ),
      { kind: 'tank', design: { ...STEEL, radius: 15, radialTolerance: 0.039, plumbTolerance: 5 } },
    ),
  'A bowed tower': () => projectFromText(BOWED_TOWER, { design: { leanTolerance: 2 } }),
  'A long tunnel': () => projectFromText(simulateTunnel(seededRandom(1), 200, 2).text),
  'A flange pair': () =>
    projectFromText(flangePairText({ 4: [0, 0.004] }), {
      kind: 'flange',
      design: {
        holeCount: 12,
        truePositionTolerance: 0.003,
        offsetTolerance: 0.003,
        parallelismTolerance: 0.0008,
      },
    }),
  'A pipe': () => projectFromText(simulateTunnel(seededRandom(1), 5, 2).text, { kind: 'pipe' }),
  'Piles, not all surveyed': pileGroup,
  'A wall or a ring': wallOrRing,
  'A cylinder': () => surface('cylinder', () => 2),
  'A cone': () => surface('cone', (rise) => 3 + rise / 4),
  'A sphere': () => surface('sphere', (rise) => Math.sqrt(25 - rise ** 2)),
  'A failed fit': () => projectFromText(STRAIGHT_LINE, { design: { radialTolerance: 0.01 } }),
  'A staked ring': () => staked(projectFromText(LEVEL_RING), null, at(13.004, 20.002, 5)),
  'Two dates': twoDates,
  'Long words': wordy,
};

export const REPORT_JOBS = {
  ...Object.fromEntries(Object.entries(PROJECTS).map(([name, make]) => [name, () => wholeOf(make())])),
  'A design circle': () => subjectOf(staked(designed(), DESIGN, at(89.988, 199.992, 4.997)), DESIGN),
  'A list of levels': () =>
    subjectOfList(createProject('id', 'Test', NOW), {
      ...createLevelList('m'),
      ...STEEL,
      diameter: 30,
      levels: evenly(16).map((bearingDeg, k) => ({
        label: String(k + 1),
        bearingDeg,
        height: 10 + settled(bearingDeg * DEGREE) - (k === 5 ? 0.04 : 0),
      })),
    }),
};
