import { readDesignAxis } from '../src/formats/reading/read-design-axis';
import { readBytes } from '../src/formats/reading/read-points';
import { readSchedule } from '../src/formats/reading/read-schedule';

const fixed = (...values: number[]) => values.map((value) => value.toFixed(3)).join(' ');
const orInstead = (reading, describe) =>
  reading.failure ?? (reading.question ? `asks for the ${reading.question.code}` : describe(reading));

const points = (options?) => (bytes) =>
  orInstead(
    readBytes(bytes, options),
    ({ points: [{ label, x, y, z }], points: { length }, leftOut, issues }) => {
      const skipped = issues.filter(({ reason }) => reason !== 'duplicateId').length;
      return `${length + leftOut} points, ${skipped} skipped; ${label} ${fixed(x, y, z)}`;
    },
  );
const axis = (options?) => (bytes) =>
  orInstead(readDesignAxis(bytes, options), ({ stations, unit }) => {
    const { chainage, x, y, z } = stations[stations.length - 1];
    return `${fixed(stations[0].chainage)} to ${fixed(chainage)} ${unit}, ending at ${fixed(x, y, z)}`;
  });
const schedule = (bytes) =>
  orInstead(
    readSchedule(bytes),
    ({ piles }) => `${piles.length} piles; ${piles[0].name} ${fixed(piles[0].x, piles[0].y)}`,
  );

/** Each real file in the reference data's `formats`, how to read it, and its answer. Node and Hermes both check these. */
export const REFERENCE_ANSWERS: readonly [
  file: string,
  answer: string,
  read: (bytes: Uint8Array) => string,
][] = [
  [
    'pnezd_topo0.asc',
    '1311 points, 0 skipped; 1 1455644.371 538542.570 681.310',
    points({ columns: [...'PNEZD'] }),
  ],
  ['gsi16_labor.gsi', '59 points, 0 skipped; 101 119.197 118.827 120.014', points()],
  ['semicolon_trailing_labor.csv', '59 points, 0 skipped; 101 119.197 118.827 120.014', points()],
  ['penz_bom_coo_list.csv', '161 points, 0 skipped; base_1 667568.278 271801.865 252.176', points()],
  ['xyz_utm_e1000.txt', '43 points, 0 skipped; 1 548031.910 5129245.420 999.790', points()],
  ['two_columns.txt', '16 points, 0 skipped; 1 479.390 619.630 0.000', points()],
  ['gsi16_coords_missing_height.gsi', '45 points, 3 skipped; 9001 698460.332 173419.641 -0.092', points()],
  ['sdr33_cp1251.sdr', '19 points, 0 skipped; STLEV 6594.363 15102.106 163.403', points()],
  ['sdr33_set5f.sdr', '13 points, 0 skipped; 31 937.274 509.970 20.053', points()],
  ['sdr33_polar.sdr', '34 points, 0 skipped; STZTEMP 0.000 0.000 0.000', points()],
  ['semicolon_empty_fields.csv', '2 points, 8 skipped; 11 91515.440 2815.220 111.920', points()],
  ['pdal_test.pts', '19 points, 0 skipped; 1 3.981 -2.006 -0.010', points()],
  ['carlson_leica1200.rw5', '11 points, 0 skipped; 111 942130.662 16556174.237 16.404', points()],
  ['survce.rw5', '14 points, 0 skipped; G1 2532814.254 7366857.354 42.303', points()],
  ['survce_coordinates.csv', '14 points, 0 skipped; G1 2532814.254 7366857.354 42.303', points()],
  ['trimble_access.jxl', '13 points, 1 skipped; 3 781.114 4999.994 11.240', points()],
  [
    'leica_tcr1205.txt',
    '721 points, 939 skipped; OA6 450398.831 205884.254 56.973',
    points({ maxIssues: Infinity }),
  ],
  ['tree.las', '30826 points, 0 skipped; 1 22.235 112.063 -11.637', points()],
  ['tree.ply', '30826 points, 0 skipped; 1 22.236 112.063 -11.637', points()],
  ['nikon_sample.raw', 'nikonRaw', points()],
  ['topcon_jkv.gts7', 'topconGts7', points()],
  ['trimble_geodimeter.are', 'trimbleAre', points()],
  ['gsi8_polar_only_cr.gsi', 'gsiObservations', points()],
  ['zeiss_rec500.txt', 'zeissRec500', points()],
  ['leica.idx', 'leicaIdx', points()],
  ['trimble.m5', 'zeissM5', points()],
  ['pile_schedule.xlsx', '3137 piles; P27-02/1 689006.542 1518313.622', schedule],
  ['tunnel_two_sheets.xlsx', 'asks for the sheet', points()],
  [
    'tunnel_two_sheets.xlsx',
    '365 points, 0 skipped; 1 671704.683 1507395.045 -26.003',
    points({ sheet: 'Import Wriggle Data' }),
  ],
  [
    'tunnel_two_sheets.xlsx',
    '9842.000 to 13454.297 m, ending at 672207.968 1510887.116 -26.900',
    axis({ sheet: 'Import Tunnel Axis (DTA)' }),
  ],
  ['alignment_civil3d.xml', '0.000 to 2455.498 ft, ending at 6445.732 3742.406 354.566', axis()],
  ['alignments_stratis.xml', 'asks for the alignment', axis()],
  ['alignments_stratis.xml', 'asks for the profile', axis({ alignment: 'A1' })],
  [
    'alignments_stratis.xml',
    '-75.932 to 343.768 m, ending at 3513096.892 5516253.384 124.581',
    axis({ alignment: 'A1', profile: 'Z1' }),
  ],
];
