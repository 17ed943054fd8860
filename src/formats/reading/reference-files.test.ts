import { readFileSync } from 'node:fs';
import { REFERENCE_ANSWERS } from '../../../test/reference-answers';
import { describeWithReferenceData, referencePath, referenceText } from '../../../test/reference-data';
import { readDesignAxis } from './read-design-axis';
import { readBytes, readText } from './read-points';

const bytesOf = (name: string) => readFileSync(referencePath(name));

function largestGap({ points }, { points: others }): number {
  expect(points.map(({ label }) => label)).toEqual(others.map(({ label }) => label));
  return Math.max(
    ...points.flatMap((point, at) => [...'xyz'].map((axis) => Math.abs(point[axis] - others[at][axis]))),
  );
}

describeWithReferenceData('real files', () => {
  it.each(REFERENCE_ANSWERS)('%s: %s', (name, answer, read) =>
    expect(read(bytesOf(`formats/${name}`))).toBe(answer),
  );

  it.each([
    ['rings/chimney.csv', 44, 0, '111', 633.661, 270.152, 1.412],
    ['rings/tunnel-points.csv', 864, 0, '0.1', 271540.0078, 2104023.106, -14.0345],
    ['nist/cyl4.ds', 9, 0, '1', 341.52207, -78.91134, -180.90083],
  ])('%s has %d points and %d skipped lines', (name, count, skipped, label, x, y, z) => {
    const { points, issues, question } = readBytes(bytesOf(name));
    expect(points).toHaveLength(count);
    expect(points[0]).toMatchObject({ label, x, y, z });
    expect(issues.filter(({ reason }) => reason !== 'duplicateId')).toHaveLength(skipped);
    expect(question).toBeNull();
  });

  it('reads PNEZD north first when told so, with its descriptions', () => {
    const { points } = readBytes(bytesOf('formats/pnezd_topo0.asc'), { columns: [...'PNEZD'] });
    expect(points[0]).toMatchObject({ label: '1', x: 1455644.371, y: 538542.57, z: 681.31, code: 'I' });
    expect(points[1309].code).toBe('BLDG CORN');
  });

  it('parts an SDR33 ID from the coordinate that it touches', () => {
    const { points, issues } = readBytes(bytesOf('formats/sdr33_set5f.sdr'));
    expect(points.slice(0, 2)).toMatchObject([
      { label: '31' },
      { label: '9', x: 908.838, y: 510.504, z: 19.699 },
    ]);
    expect(issues).toEqual([]);
  });

  it('reads ring and offset columns, where IDs start again in each ring', () => {
    const { points, issues, question } = readBytes(bytesOf('rings/prism-points.csv'));
    expect(points[0]).toMatchObject({ ringColumn: '0', label: '1', x: 671704.6834, radialOffset: 0.038 });
    expect(new Set(points.map(({ ringColumn }) => ringColumn)).size).toBe(46);
    expect([issues, question]).toEqual([[], null]);
  });

  it('reduces an RW5 file to the coordinates that its controller computed', () => {
    const [reduced, listed] = ['survce.rw5', 'survce_coordinates.csv'].map((name) =>
      readBytes(bytesOf(`formats/${name}`)),
    );
    expect(largestGap(reduced, listed)).toBeLessThan(0.0001);
  });

  it('reduces SDR observations to the coordinates that the instrument stored', () => {
    const text = referenceText('formats/sdr33_polar.sdr');
    const reduced = readText(text.replace(/^08.*/gm, ''));
    expect(reduced.notes).toContain('computed');
    expect(largestGap(reduced, readText(text))).toBeLessThan(0.001);
  });

  it('takes no angles from a listing that has them between its coordinates', () => {
    const { points } = readBytes(bytesOf('formats/leica_tcr1205.txt'));
    expect(points.filter(({ x, y }) => Math.hypot(x - 450_400, y - 205_884) > 100)).toEqual([]);
  });

  it('reads the same points from LAS and PLY, and from a workbook and its CSV', () => {
    const [las, ply] = ['las', 'ply'].map((type) =>
      readBytes(bytesOf(`formats/tree.${type}`), { thin: true }),
    );
    const sheet = readBytes(bytesOf('formats/tunnel_two_sheets.xlsx'), { sheet: 'Import Wriggle Data' });
    expect(largestGap(las, ply)).toBeLessThan(0.001);
    expect(largestGap(sheet, readBytes(bytesOf('rings/prism-points.csv')))).toBeLessThan(0.001);
  });

  it('takes every alignment through the end of each of its elements', () => {
    // One profile stops 62 mm short of its alignment, and the axis would stop with it.
    const bytes = Buffer.from(
      referenceText('formats/alignments_stratis.xml').replace('<PVI>91.6000', '<PVI>91.7'),
    );
    const alignments = `${bytes}`.split('<Alignment ').slice(1);
    expect(alignments).toHaveLength(5);
    for (const xml of alignments) {
      const alignment = /name="(.*?)"/.exec(xml)[1];
      const profiles = [...xml.matchAll(/<ProfAlign name="(.*?)"/g)];
      const stations = profiles.flatMap(
        ([, profile]) => readDesignAxis(bytes, { alignment, profile }).stations,
      );
      for (const [, north, east] of xml.matchAll(/<End>(\S+) (\S+)</g)) {
        expect(Math.min(...stations.map(({ x, y }) => Math.hypot(x - east, y - north)))).toBeLessThan(0.001);
      }
    }
  });

  it('reads a design axis the same with and without its header', () => {
    const bytes = bytesOf('rings/tunnel-design-axis.csv');
    const { stations } = readDesignAxis(bytes);
    expect(stations).toHaveLength(1321);
    expect(stations[0]).toEqual({ chainage: 13180, x: 270521.9023, y: 2103311.043, z: -12.23 });
    expect(readDesignAxis(bytes.subarray(bytes.indexOf('\n'))).stations).toEqual(stations);
  });
});
