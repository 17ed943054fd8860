import { readFileSync } from 'node:fs';
import { describeWithReferenceData, referencePath } from '../../../test/reference-data';
import { readDesignAxis } from './read-design-axis';
import { readBytes } from './read-points';

const bytesOf = (name: string) => readFileSync(referencePath(name));

describeWithReferenceData('real files', () => {
  it.each([
    ['formats/gsi16_labor.gsi', 59, 0, '101', 119.197, 118.827, 120.014],
    ['formats/semicolon_trailing_labor.csv', 59, 0, '101', 119.197, 118.827, 120.014],
    ['formats/penz_bom_coo_list.csv', 161, 0, 'base_1', 667568.278, 271801.865, 252.176],
    ['formats/xyz_utm_e1000.txt', 43, 0, '1', 548031.91, 5129245.42, 999.79],
    ['formats/two_columns.txt', 16, 0, '1', 479.39, 619.63, 0],
    ['formats/gsi16_coords_missing_height.gsi', 45, 3, '9001', 698460.332, 173419.641, -0.092],
    ['formats/sdr33_cp1251.sdr', 6, 13, 'STLEV', 6594.363, 15102.106, 163.403],
    ['formats/semicolon_empty_fields.csv', 2, 8, '11', 91515.44, 2815.22, 111.92],
    ['formats/pdal_test.pts', 19, 0, '1', 3.980972, -2.006119, -0.010086],
    ['formats/pnezd_topo0.asc', 1311, 0, '1', 538542.57, 1455644.371, 681.31],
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

  it.each([
    ['nikon_sample.raw', 'nikonRaw'],
    ['topcon_jkv.gts7', 'topconGts7'],
    ['carlson_leica1200.rw5', 'carlsonRw5'],
    ['trimble_geodimeter.are', 'trimbleAre'],
    ['gsi8_polar_only_cr.gsi', 'gsiObservations'],
  ])('names %s and imports nothing', (name, failure) => {
    expect(readBytes(bytesOf(`formats/${name}`))).toEqual({ ok: false, failure });
  });

  it('reads a design axis the same with and without its header', () => {
    const bytes = bytesOf('rings/tunnel-design-axis.csv');
    const { stations } = readDesignAxis(bytes);
    expect(stations).toHaveLength(1321);
    expect(stations[0]).toEqual({ chainage: 13180, x: 270521.9023, y: 2103311.043, z: -12.23 });
    expect(readDesignAxis(bytes.subarray(bytes.indexOf('\n'))).stations).toEqual(stations);
  });
});
