import { read, summary } from '../../../test/read-summary';
import { readFailureStatement } from '../../presentation/reading';
import { readBytes, readText } from './read-points';

const failureOf = (text: string) => readText(text.replaceAll(' / ', '\n')).failure;

describe('GSI', () => {
  it.each([
    ['110001+00000001 81..06+00123456 82..06+00200000 83..06+00010000', '1 12.3456 20 1', 'm'],
    [
      '110001+00000A 1 81..00-00001500 82..08+00250000 83..00+00000000 71....+0000WALL',
      'A 1 -1.5 2.5 0 [WALL]',
      'm',
    ],
    ['110001+00000000 81..01+00001500 82..07+00025000 83..01+00003000 ', '0 1.5 2.5 3', 'ft'],
    [
      '*110001+00000000000000P1 81..10+0000000650000125 82..10+0000005240000250 83..10-0000000000000092',
      'P1 650000.125 5240000.25 -0.092',
      'm',
    ],
    [
      '110001+00000000000000P1 81..10+0000000650000125 82..10+0000005240000250 83..10-0000000000000092',
      'P1 650000.125 5240000.25 -0.092',
      'm',
    ],
  ])('reads %j', (text, expected, unit) => {
    expect(summary(read(text))).toBe(expected);
    expect(read(text)).toMatchObject({ format: 'gsi', axisOrder: 'eastFirst', unit, plain: false });
  });

  it('reports each record that is not a whole point', () => {
    const reading = read(
      [
        '410001+00000042',
        '110002+000000S1 84..10+00001000 85..10+00002000 86..10+00003000 88..10+00001500',
        '110003+00000001 81..00+00001000 82..00+00002000 83..00+00003000',
        '110004+00000002 81..00+00001000 82..00+00002000 83..00+000-----',
        '110005+00000003 21.102+11545200 22.102+09885300',
        '110006+00000004 81..02+00001000 82..00+00002000 83..00+00003000',
        '110007+00000005 81..00+00001000 82..00+00002000 83..00+00003',
      ].join('\r'),
    );
    expect(summary(reading)).toBe(
      'S1 1 2 3 / 1 1 2 3 / 4: missingValue / 5: noCoordinates / 6: unknownUnit / 7: notNumber',
    );
    expect(reading.notes).toEqual(['stations']);
  });

  it('takes records with no heights as level, and converts a second unit', () => {
    const reading = read(
      '110001+00000001 81..00+00001000 82..00+00002000 / 110002+00000002 81..01+00010000 82..01+00000000',
    );
    expect(summary(reading)).toBe('1 1 2 0 / 2 3.048 0 0');
    expect(reading.notes).toEqual(expect.arrayContaining(['noHeights', 'mixedUnits']));
  });

  it('says so when there are only observations', () => {
    expect(readFailureStatement(failureOf('110001+00000100 21.102+11545200 22.102+09885300')).title).toBe(
      'This GSI file holds observations but no coordinates',
    );
  });
});

describe('SDR', () => {
  const record = (type: string, id: string, ...fields: string[]) =>
    type + id.padStart(16) + fields.map((field) => field.padEnd(16)).join('');
  const point = record('08TP', '00000009', '510.504', '908.838', '19.699', 'TK WALL');

  it.each([
    ['111111', '9 908.838 510.504 19.699 [TK WALL]', 'northFirst', 'm'],
    ['121121', '9 510.504 908.838 19.699 [TK WALL]', 'eastFirst', 'ft'],
  ])('follows the header flags %s', (flags, expected, axisOrder, unit) => {
    const reading = read(
      `\x02 / 00NMSDR33 V04-04.02     01-Jan-25 00:00 ${flags} / 13NMnote / ${point} / \x0358903`,
    );
    expect(summary(reading)).toBe(expected);
    expect(reading).toMatchObject({ format: 'sdr', axisOrder, unit });
  });

  it('reads SDR2x, and records pasted without their header', () => {
    const short = '08KI0009510.504   908.838   19.699    TK WALL';
    for (const text of [`00NMSDR20 V03-05        01-Jan-25 00:00 111111 / ${short}`, short, point]) {
      expect(summary(read(text))).toBe('9 908.838 510.504 19.699 [TK WALL]');
    }
  });

  it('reports a missing value and an observation that no point stands for', () => {
    const shot = (target: string) => record('09F1', 'S1', target.padStart(16), '10.5', '90.0', '45.0');
    const text = [shot('9'), point, shot('10'), record('08TP', '11', '510.504', '', '19.699')].join('\n');
    expect(summary(read(text))).toMatch(/WALL\] \/ 3: noSetup \/ 4: missingValue$/);
    expect(failureOf(`${record('02TP', 'S1', '1.0', '2.0', '3.0')} / ${shot('9')}`)).toBe('sdrObservations');
  });
});

describe('LandXML', () => {
  const file = (units: string, points: string) =>
    `<?xml version="1.0"?> / <LandXML><Units>${units}</Units> / <CgPoints>${points}</CgPoints></LandXML>`;
  const metres = '<Metric linearUnit="meter"/>';

  it('reads north, east and height, with names, codes and lines', () => {
    const points = `<CgPoint name="A&amp;B" desc="TK WALL">20 10 5</CgPoint> / <!-- <CgPoint>1 1 1</CgPoint> --> / <CgPoint name="2"> / 21 11</CgPoint><CgPoint pntRef="2"/>`;
    const reading = read(file('<Imperial linearUnit = "USSurveyFoot"/>', points));
    expect(summary(reading)).toBe('A&B 10 20 5 [TK WALL] / 5: missingValue');
    expect(reading).toMatchObject({ unit: 'usft', axisOrder: 'northFirst', points: [{ sourceLine: 3 }] });
  });

  it.each([
    [file(metres, ''), 'landXmlNoPoints'],
    [file('<Imperial linearUnit="mile"/>', '<CgPoint>1 2 3</CgPoint>'), 'landXmlUnit'],
    [file(metres, '<CgPoint>1 2 3</CgPoint>').slice(0, -25), 'brokenXml'],
    [`<!DOCTYPE a [<!ENTITY e "1">]><LandXML><CgPoint>&e; 2 3</CgPoint></LandXML>`, 'brokenXml'],
  ])('refuses %j', (text, failure) => expect(failureOf(text)).toBe(failure));
});

describe('JobXML', () => {
  const grid = (tag: string, east: number) =>
    `<${tag}><North>20</North><East>${east}</East><Elevation>5</Elevation></${tag}>`;
  const record = (name: string, isDeleted: boolean, content: string) =>
    `<PointRecord><Name>${name}</Name><Deleted>${isDeleted}</Deleted>${content}</PointRecord>`;
  const fieldBook = `<FieldBook><UnitsRecord><DistanceUnits>USSurveyFeet</DistanceUnits></UnitsRecord>${[
    record('A', false, grid('Grid', 1)),
    record('B', true, grid('Grid', 2)),
    record('C', false, grid('Deltas', 9) + grid('ComputedGrid', 3)),
  ].join(' / ')}</FieldBook>`;

  it('reads the reduced points, in metres whatever the job displays', () => {
    const points = `<Point><Name>A&amp;B</Name><Code>WALL</Code>${grid('Grid', 10)}</Point> / <Point><Name>C</Name><Grid><North/><East/></Grid></Point>`;
    const reading = read(`<JOBFile>${fieldBook}<Reductions>${points}</Reductions></JOBFile>`, {
      assumedUnit: 'usft',
    });
    expect([summary(reading), reading.unit]).toEqual(['A&B 10 20 5 [WALL] / 4: missingValue', 'm']);
  });

  it('reads the field book where nothing is reduced, less what was deleted', () => {
    expect(summary(read(`<JOBFile>${fieldBook}</JOBFile>`))).toBe('A 1 20 5 / C 3 20 5');
  });
});

it.each([
  'G00,01,site, / A00, / A01,1,T1,-35000.125,12000.250,5.100, / A99, / D00,1,1,1, / B01,1,T1,',
  'G00;1;site;;; / A00;;;;; / A01;1;T1;-35000,125;12000,25;5,1 / A99;;;;;',
  'G00, 01, site,  / A00,  / A01, 1, T1, -35000.125, 12000.250, 5.100,  / A99, ',
  'Z00,note, / A00, / A01,    1,T1      ,  -35000.125,   12000.250,   5.100, / A99,',
])('reads the SIMA file %j', (text) => expect(summary(read(text))).toBe('T1 12000.25 -35000.125 5.1'));

describe('what is not a point list', () => {
  it.each([
    ['CO,Nikon RAW data format V2.00 / SS,3,1.2,330.7,326.0,20.3,07:13:01,SIGN', 'nikonRaw'],
    ['ST,1,,,,1.400,55.4500,55.4500 / SS,3,1.2,330.7,326.0,20.3,07:13:01,SIGN', 'nikonRaw'],
    ['STN     1,1.500, / SS      2,1.600, / SD      97.354,61.331,3.202', 'topconGts7'],
    ['HEADER / UNITS / END UNITS / END HEADER / 1, "A", 1.5, 2.5, 3.5', 'leicaIdx'],
    ['For M5|Adr 00003|PI1  1|Y 1.000 m |X 2.000 m |Z 3.000 m |', 'zeissM5'],
    [`   0007 ${'508'.padEnd(27)} X       77.688 Y       -91.484 Z   156.261`, 'zeissRec500'],
    [
      `00NMSC V10-70 / 08KI${['1', '1.5', '2.5', '3.5'].map((field) => field.padEnd(16)).join('')}`,
      'trimbleDc',
    ],
    ['2 / 2 / 0 0 0 / 1 0 0 / 0 1 0 / 0 0 1 / 1 0 0 0 / 0 1 0 0', 'pointCloud'],
    ['v 0 0 0 / v 1 0 0 / v 0 1 0 / f 1 2 3', 'mesh'],
    ['solid tank / facet normal 0 0 1 / outer loop / vertex 1 2 3', 'mesh'],
    ['5=1 / 37=10.5 / 38=20.5 / 39=5.5', 'trimbleAre'],
    ['  0 / SECTION /   2 / ENTITIES', 'damaged'],
    ['{"points": [[1, 2, 3]]}', 'json'],
    ['{\\rtf1 1 2 3}', 'richText'],
    ['<?xml version="1.0"?><gpx/>', 'otherXml'],
    ['ply / format ascii 1.0', 'pointCloud'],
  ])('names %j', (text, failure) => expect(failureOf(text)).toBe(failure));

  it.each([
    ['PK\x03\x04\x14\0[Content_Types].xml..xl/workbook.xml', 'damaged'],
    ['PK\x03\x04\x14\0mimetypeapplication/vnd.oasis.opendocument.spreadsheet', 'workbook'],
    ['AC1032\0', 'drawing'],
    ['\xd0\xcf\x11\xe0\xa1\xb1', 'workbook'],
    ['PK\x03\x04\x14\0points.csv', 'archive'],
    ['%PDF-1.7\n1 0 0 1', 'pdf'],
    ['\x89PNG\r\n', 'image'],
    ['LASF\0\0', 'damaged'],
    ['ASTM-E57', 'pointCloud'],
    ['\x01\0\0\0\x07\n1 2 3', 'binary'],
  ])('names the bytes %j', (bytes, failure) => {
    expect(readBytes(Buffer.from(bytes, 'latin1'))).toEqual({ ok: false, failure });
  });

  it('still reads points whose IDs look like record types', () => {
    expect(
      read('ST,1,2,3 / SS,4,5,6 / CO,7,8,9 / BS      1.5 2.5 3.5 / FS      1,5 2,5 3,5').points,
    ).toHaveLength(5);
  });
});
