import { readdirSync } from 'node:fs';
import { DEGREE } from '../../src/math/vector';
import { referencePath, referenceText } from '../reference-data';

const rowsOf = (name) => referenceText(name).trim().split(/\r?\n/).slice(1);

const NIST_SHAPES = { cir: 'circle', cyl: 'cylinder', con: 'cone', sph: 'sphere' };

/** The reference's `center` is any point of its axis, and `radius` that of the cross-section there. */
export function nistSet(name) {
  const shape = NIST_SHAPES[name.slice(0, 3)];
  const points = rowsOf(`nist/${name}.ds`)
    .map((line) => line.trim().split(/\s+/).map(Number))
    .map(([x, y, z]) => ({ x, y, z }));
  const [x, y, z, ...rest] = referenceText(`nist/${name}.fit`).trim().split(/\s+/).map(Number);
  const [nx, ny, nz, size, apexDeg = 0] = shape === 'sphere' ? [0, 0, 1, ...rest] : rest;
  const halfAngle = (apexDeg / 2) * DEGREE;
  const radius = shape === 'cone' ? size / Math.cos(halfAngle) : size / 2;
  const normal = { x: nx, y: ny, z: nz };
  return { name, shape, points, center: { x, y, z }, normal, radius, taper: Math.tan(halfAngle) };
}

export const nistSets = () =>
  readdirSync(referencePath('nist'))
    .flatMap((file) => /^(.*)\.ds$/.exec(file)?.[1] ?? [])
    .map(nistSet);

export const nistCircles = () => nistSets().filter(({ shape }) => shape === 'circle');

const labelledPoints = (name) =>
  referenceText(name)
    .split(/\r?\n/)
    .map((line) => line.split(','))
    .map(([label, x, y, z]) => ({ label, x: parseFloat(x), y: parseFloat(y), z: parseFloat(z) }))
    .filter(({ x, y, z }) => Number.isFinite(x + y + z));

export const chimneySections = () =>
  [...'12345'].map((digit) => labelledPoints('rings/chimney.csv').filter(({ label }) => label[0] === digit));

/** Each real tank, with its whole file, and with the shots within half a metre of its shell. */
export const tanks = () =>
  rowsOf('tanks/computed.csv').map((line) => {
    const [file, ...numbers] = line.split(',');
    const [x, y, z, radius, leanPerMille] = numbers.map(Number);
    const wholeFile = labelledPoints(`tanks/${file}`);
    const points = wholeFile.filter((point) => Math.abs(Math.hypot(point.x - x, point.y - y) - radius) < 0.5);
    return { file, center: { x, y, z }, radius, leanPerMille, wholeFile, points };
  });

export const publishedRows = (name) =>
  rowsOf(`rings/${name}.csv`).map((line) => line.split(',').map((cell) => Number(cell.replace('R', ''))));

export function tunnelRings() {
  const rows = rowsOf('rings/tunnel-points.csv').map((line) => line.split(','));
  return publishedRows('tunnel-published').map(([ring, x, y, z, chainage, horizontal, vertical, radius]) => ({
    ...{ ring, chainage, horizontal, vertical, radius },
    center: { x, y, z },
    points: rows
      .filter(([id]) => id.startsWith(`${ring}.`))
      .map(([, e, n, h]) => ({ x: Number(e), y: Number(n), z: Number(h) })),
  }));
}
