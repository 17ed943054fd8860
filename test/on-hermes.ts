// Known answers on the engine that phones run: npm run test:hermes
import { compute } from '../src/analysis/compute';
import { wholeOf } from '../src/analysis/subject';
import { readBytes, readText } from '../src/formats/reading/read-points';
import { EXPORT_KINDS, writeExport } from '../src/formats/writing/exports';
import { seededRandom } from '../src/math/random';
import { atOnce } from '../src/math/steps';
import '../src/platform/text-decoder';
import { EXAMPLES } from '../src/presentation/examples';
import { ringsOf } from '../src/project/objects';
import { createProject } from '../src/project/project';
import { DEFAULT_SETTINGS } from '../src/project/settings';
import { readProjectFileInSteps, writeProjectFileInSteps } from '../src/storage/project-file';
import { RING_WITH_BAD_C } from './jobs';
import { asText, NOW, projectFromText, simulateCylinder } from './simulate';
import { SIMULATED_FILES, simulatedPoints } from './simulated-files';
import { evenly, linesOf, settled, shotsRound, sweptTankText } from './trades';

let passed = 0;
function check(name, actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected))
    throw new Error(`${name}: ${JSON.stringify(actual)} is not ${JSON.stringify(expected)}`);
  passed++;
}

const codes = (text) => text.split('').map((letter) => letter.charCodeAt(0));
check('Latin-1', readBytes(Uint8Array.from(codes('Ø1 1 2 3'))).points[0].label, 'Ø1');
check('UTF-8', readBytes(Uint8Array.from([0xe5, 0xa1, 0x94, ...codes(' 1 2 3')])).points[0].label, '塔');
check(
  'UTF-16',
  readBytes(Uint8Array.from([0xff, 0xfe, ...codes('Ł 1 2 3').flatMap((code) => [code & 255, code >> 8])]))
    .points[0].label,
  'Ł',
);

const points = simulatedPoints(20, 1);
for (const [format, write] of Object.entries(SIMULATED_FILES)) {
  const read = readText(write(points)).points;
  check(format, [read.length, read[19].z.toFixed(3)], [20, points[19].z.toFixed(3)]);
}

const fitOf = (text, method = 'taubin') =>
  wholeOf(projectFromText(text, { fitOptions: { method } })).ring.fit;
const GANDER = '1 7 0\n2 6 0\n5 8 0\n7 7 0\n9 5 0\n3 7 0';
check('Taubin', fitOf(GANDER).radius.toFixed(6), '4.879213');
check('geometric', fitOf(GANDER, 'geometric').radius.toFixed(6), '4.714226');
check(
  'suspects',
  fitOf(RING_WITH_BAD_C).suspects.map(({ index }) => index),
  [2],
);
check(
  'cylinder',
  wholeOf(
    projectFromText(asText(simulateCylinder(seededRandom(1), { sigma: 0 }), undefined, 9), {
      shape: 'cylinder',
    }),
  ).object.shell.fit.radius.toFixed(6),
  '1.000000',
);

const projects = EXAMPLES.map(({ name, fill }) => compute(fill(createProject('a', name, NOW)), NOW));
check(
  'rings',
  projects.map(({ objects }) => ringsOf(objects).length),
  [1, 5, 24, 1, 4, 16],
);
check(
  'project file',
  atOnce(readProjectFileInSteps)(atOnce(writeProjectFileInSteps)(projects)).value.map(({ result }) => result),
  projects.map(({ result }) => result),
);
const edge = linesOf(shotsRound(evenly(200), { height: settled }));
check('settlement', wholeOf(projectFromText(edge)).ring.settlement.r2.toFixed(3), (400 / 480).toFixed(3));
const lobed = linesOf(shotsRound(evenly(12), { bulge: (bearing) => 0.001 * Math.cos(3 * bearing) }));
check('minimum zone', wholeOf(projectFromText(lobed)).ring.form.minimumZone.toFixed(4), '0.0020');
const swept = wholeOf(projectFromText(sweptTankText(500), { kind: 'tank' }));
check('plumbness', swept.wall.plumbness.worst.perMille.toFixed(0), '3');
check('unrolled shell', /unrolled/.test(writeExport('html', swept, DEFAULT_SETTINGS).file.content), true);

for (const kind of EXPORT_KINDS) {
  check(
    kind,
    projects.map((project) =>
      /NaN|undefined/.test(writeExport(kind, wholeOf(project), DEFAULT_SETTINGS).file.content),
    ),
    projects.map(() => false),
  );
}
print(`${passed} passed, 0 failed`);
