import { writeGsiInSteps } from '../src/formats/gsi/write-gsi';
import { writeSdrInSteps } from '../src/formats/sdr/write-sdr';
import { gaussian, seededRandom } from '../src/math/random';
import { atOnce } from '../src/math/steps';
import { createProject } from '../src/project/project';

export interface SimulatedPoint {
  label: string;
  x: number;
  y: number;
  z: number;
}

/** A simulated level ring of radius 5 m on a national grid, with 2 mm of noise, rounded to millimetres. */
export function simulatedPoints(count: number, seed: number): SimulatedPoint[] {
  const random = seededRandom(seed);
  const shot = (value: number) => Number((value + 0.002 * gaussian(random)).toFixed(3));
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const [x, y, z] = [650_000 + 5 * Math.cos(angle), 5_240_000 + 5 * Math.sin(angle), 102.5].map(shot);
    return { label: `${index + 1}`, x, y, z };
  });
}

type Writer = (points: readonly SimulatedPoint[]) => string;

const project = createProject('simulated', 'Simulated', '2025-01-01T00:00:00.000Z');
const contentOf = (file: InstrumentFile) => (file.ok ? file.content : '');
const lines =
  (line: (label: string, east: string, north: string, height: string) => string): Writer =>
  (points) =>
    points.map(({ label, x, y, z }) => line(label, x.toFixed(3), y.toFixed(3), z.toFixed(3))).join('\n');

/** A drawing of these entities, in which a bar stands for a line break. */
export const dxfFile = (entities: readonly string[], unitCode = 6): string =>
  [
    `0|SECTION|2|HEADER|9|$INSUNITS|70|${unitCode}|0|ENDSEC|0|SECTION|2|ENTITIES`,
    ...entities,
    '0|ENDSEC|0|EOF|',
  ]
    .join('|')
    .replace(/\|/g, '\n');

/** Each writes the points, x east and y north, in one format that the readers take. */
export const SIMULATED_FILES = {
  'X,Y,Z': lines((_, e, n, h) => `${e},${n},${h}`),
  'ID,X,Y,Z': lines((id, e, n, h) => `${id},${e},${n},${h}`),
  'aligned columns': lines((id, e, n, h) => id.padEnd(8) + [e, n, h].map((v) => v.padStart(14)).join('')),
  'decimal commas': lines((...fields) => fields.join(';').replace(/\./g, ',')),
  'quoted CSV': lines((...fields) => `"${fields.join('","')}"`),
  'PNEZD with a header': (points) =>
    `Point,Northing,Easting,Elevation,Description\n${lines((id, e, n, h) => `${id},${n},${e},${h},TK WALL`)(points)}`,
  PTS: (points) => `${points.length}\n${lines((_, e, n, h) => `${e} ${n} ${h} -1035 97 59 38`)(points)}`,
  'GSI-16': (points) => contentOf(atOnce(writeGsiInSteps)(project, { points })),
  SDR33: (points) => contentOf(atOnce(writeSdrInSteps)(project, { points })),
  LandXML: (points) =>
    `<?xml version="1.0"?>\n<LandXML><Units><Metric linearUnit="meter"/></Units><CgPoints>\n${lines(
      (id, e, n, h) => `<CgPoint name="${id}">${n} ${e} ${h}</CgPoint>`,
    )(points)}\n</CgPoints></LandXML>`,
  JobXML: (points) =>
    `<?xml version="1.0"?>\n<JOBFile><Reductions>\n${lines(
      (id, e, n, h) =>
        `<Point><ID>${id}</ID><Name>${id}</Name><Code/><Grid><North>${n}</North><East>${e}</East><Elevation>${h}</Elevation></Grid></Point>`,
    )(points)}\n</Reductions></JOBFile>`,
  RW5: (points) =>
    `MO,AD0,UN1,SF1.0,EC0,EO0.0,AU0\n${lines((id, e, n, h) => `SP,PN${id},N ${n},E ${e},EL${h},--`)(points)}`,
  SIMA: (points) =>
    `G00,01,site,\nA00,\n${lines((id, e, n, h) => `A01,${id},${id},${n},${e},${h},`)(points)}\nA99,`,
  DXF: (points) => dxfFile(points.map(({ x, y, z }) => `0|POINT|8|WALL|10|${x}|20|${y}|30|${z}`)),
  'DXF with texts': (points) =>
    dxfFile(
      points.map(
        ({ label, x, y, z }) =>
          `0|POINT|8|WALL|10|${x}|20|${y}|30|${z}|0|TEXT|8|IDS|10|${(x + 0.1).toFixed(3)}|20|${y}|30|${z}|40|0.1|1|${label}`,
      ),
    ),
} satisfies Record<string, Writer>;

/** A little under `size` characters or bytes. */
export function writtenToSize(writer, size: number, seed: number) {
  const write = (count: number) => writer(simulatedPoints(count, seed));
  return write(Math.floor((0.95 * size * 1000) / write(1000).length));
}

export const fileOfSize = (format: keyof typeof SIMULATED_FILES, size: number, seed: number): string =>
  writtenToSize(SIMULATED_FILES[format], size, seed);

/** Text of about `size` characters that holds no point, or few, and is as hard on a reader as we know how. */
export const AWKWARD_FILES = {
  'one endless line': (size) => '1.5,'.repeat(size / 4),
  'bad lines': (size) => 'P17,650003.120,n/a,102.500,WALL\n'.repeat(size / 32),
  'tiny bad lines': (size) => 'x\n'.repeat(size / 2),
  'blank lines': (size) => '\r'.repeat(size),
  'open quotes': (size) => '"a,b\n'.repeat(size / 5),
  headers: (size) => 'ID,East,North,H\n'.repeat(size / 16),
  'long lines of words': (size) => `${'ab '.repeat(666)}\n`.repeat(size / 2000),
  'long lines of numbers': (size) => `${'1,5 '.repeat(499)}\n`.repeat(size / 2000),
  'one ID again and again': (size) => '1,2,3,4\n'.repeat(size / 8),
} satisfies Record<string, (size: number) => string>;
