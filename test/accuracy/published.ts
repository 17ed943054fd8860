import { readdirSync } from 'node:fs';
import { referencePath, referenceText } from '../reference-data';

const rowsOf = (name) => referenceText(name).trim().split(/\r?\n/).slice(1);

export function nistSet(name) {
  const points = rowsOf(`nist/${name}.ds`)
    .map((line) => line.trim().split(/\s+/).map(Number))
    .map(([x, y, z]) => ({ x, y, z }));
  const [x, y, z, nx, ny, nz, diameter] = referenceText(`nist/${name}.fit`).trim().split(/\s+/).map(Number);
  return { name, points, center: { x, y, z }, normal: { x: nx, y: ny, z: nz }, radius: diameter / 2 };
}

export const nistCircles = () =>
  readdirSync(referencePath('nist'))
    .flatMap((file) => /^(cir.*)\.ds$/.exec(file)?.[1] ?? [])
    .map(nistSet);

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
