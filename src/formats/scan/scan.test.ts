import { BINARY_FILES, scanFile, SCANS } from '../../../test/binary-files';
import { SIMULATED_FILES, simulatedPoints } from '../../../test/simulated-files';
import { readBytes } from '../reading/read-points';
import { openScan } from './open-scan';
import { sampleScan } from './sample-scan';

const points = simulatedPoints(30, 1);
const near = ({ x, y, z }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6), z: expect.closeTo(z, 6) });

it.each(Object.entries(BINARY_FILES))('reads %s whole, or thinned', (_, write) => {
  expect(readBytes(write(points))).toMatchObject({ points: points.map(near), issues: [], question: null });
  const thinned = readBytes(write(points), { maxPoints: 3, thin: true });
  expect(thinned.points.map(({ label }) => Math.floor((label - 1) / 10))).toEqual([0, 1, 2]);
});

it.each(Object.keys(SCANS).filter((kind) => !kind.startsWith('LAS')))(
  'leaves the empty shots out of %s',
  (kind) => {
    const reading = readBytes(
      scanFile(
        kind,
        points.flatMap((point) => [point, { x: 0, y: 0, z: 0 }]),
      ),
    );
    expect(reading).toMatchObject({ points: points.map(near), notes: ['emptyShots'], issues: [] });
  },
);

it('takes the units of a LAS file from its keys, and refuses degrees and LAZ', () => {
  const reading = readBytes(
    scanFile('LAS 1.2', points, [
      [3076, 9003],
      [4099, 9001],
    ]),
  );
  expect([reading.unit, reading.points[0]]).toMatchObject([
    'usft',
    near({ ...points[0], z: (points[0].z * 3937) / 1200 }),
  ]);
  expect(readBytes(scanFile('LAS 1.2', points, [[1024, 2]])).failure).toBe('geographic');
  expect(readBytes(scanFile('LAS 1.2', points).fill(0x83, 104, 105)).failure).toBe('pointCloud');
});

/** A scan that exists only where it is read: 10,000 turns of a wall of R 10, a quarter of them at each of four heights. */
function hugeScan(kind: string, shotsATurn: number) {
  const { header, record } = SCANS[kind];
  const turns = [101, 103.5, 106, 108.5].map((z) => {
    const angles = Array.from({ length: shotsATurn }, (_, shot) => (2 * Math.PI * shot) / shotsATurn);
    return Buffer.concat(
      angles.map((angle) =>
        record({ x: 650_000 + 10 * Math.cos(angle), y: 5_240_000 + 10 * Math.sin(angle), z }),
      ),
    );
  });
  const head = header(10_000 * shotsATurn);
  const { length } = turns[0];
  const file = {
    size: head.length + 10_000 * length,
    bytesRead: 0,
    async readPart(start: number, wanted: number) {
      file.bytesRead += wanted;
      const first = Math.max(0, Math.floor((start - head.length) / length));
      const met = Array.from(
        { length: Math.ceil(wanted / length) + 1 },
        (_, at) => turns[Math.floor((first + at) / 2500) % 4],
      );
      return Buffer.concat([head, ...met])
        .subarray(start - first * length)
        .subarray(0, wanted);
    },
  };
  return file;
}

it.each(Object.keys(SCANS))(
  'samples 30 million points of %s evenly, reading a twentieth of it at most',
  async (kind) => {
    const file = hugeScan(kind, 3000);
    const scan = await openScan(file);
    const reading = readBytes(await sampleScan(scan));
    expect(scan.points).toBeCloseTo(30e6, -3);
    expect(file.bytesRead).toBeLessThan(file.size / 20);
    expect(reading).toMatchObject({ issues: [], leftOut: 0, question: null });
    expect(reading.points.length).toBeGreaterThan(9990);

    const cells = Array(16).fill(0);
    for (const { x, y, z } of reading.points) {
      expect(Math.abs(Math.hypot(x - 650_000, y - 5_240_000) - 10)).toBeLessThan(0.001);
      cells[(x > 650_000 ? 8 : 0) + (y > 5_240_000 ? 4 : 0) + Math.min(3, Math.floor((z - 100) / 2.5))]++;
    }
    // Each should hold 625, give or take about 40.
    expect(Math.min(...cells)).toBeGreaterThan(500);
  },
);

it('tells its progress, and stops when told to', async () => {
  const shares = [];
  const scan = await openScan(hugeScan('LAS 1.4', 100));
  expect(await sampleScan(scan, (share) => shares.push(share) < 3)).toBeNull();
  expect(shares).toEqual([0, 0.01, 0.02]);
});

it('refuses a scan past 2 GB, one that is cut short, and a large file that is no scan', async () => {
  const gsi = Buffer.from(SIMULATED_FILES['GSI-16'](points));
  const files = [
    hugeScan('LAS 1.4', 8000),
    { ...hugeScan('PLY', 100), size: 6e6 },
    { size: 6e6, readPart: async () => gsi },
  ];
  expect((await Promise.all(files.map(openScan))).map(({ failure }) => failure)).toEqual([
    'scanTooLarge',
    'damaged',
    'tooLarge',
  ]);
});
