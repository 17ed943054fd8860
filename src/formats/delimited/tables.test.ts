import { read, summary } from '../../../test/read-summary';
import { readText } from '../reading/read-points';

describe('a header', () => {
  it.each([
    ['Pt,North,East,Elev,Desc / 1,20,10,5,TK WALL', 'northFirst', null],
    ['CODE;H [m];N [m];E [m];NAME / TK WALL;5;20;10;1', 'northFirst', 'm'],
    ['Point ID  Easting (US ft)  Northing (US ft)  RL  Description / 1 10 20 5 TK WALL', 'eastFirst', 'usft'],
    ['Station ID  E  N  H  hi  Code / 1 10.0 20.0 5.0 1.6 "TK WALL"', 'eastFirst', null],
    ['Point Code E N H / 1 TK WALL 10 20 5', 'eastFirst', null],
    ['pt_no,x_mm,y_mm,z_mm,code,time / 1,10,20,5,TK WALL,12:30', null, 'mm'],
    ['Nr;Rechtswert;Hochwert;Höhe;Code / 1;10;20;5;TK WALL', 'eastFirst', null],
    ['N,X,Y,Z,Code / 1,10,20,5,TK WALL', null, null],
    ['ID,Y,X,Z,Code / 1,20,10,5,TK WALL', 'northFirst', null],
    ['ID,X (north),Y (east),Z,Code / 1,20,10,5,TK WALL', 'northFirst', null],
    [
      'ID,SD East,SD North,East,North,Target height,Height,Code / 1,0.1,0.1,10,20,1.6,5,TK WALL',
      'eastFirst',
      null,
    ],
    [',x,y,z,code / 1,10,20,5,TK WALL', null, null],
    ['sep=; / ID;X;Y;Z;Code / ;m;m;m; / 1;10;20;5;TK WALL;', null, 'm'],
    [
      'Tank 4, north side / Date 12 03 2024 / Units: mm /  / ID,X,Y,Z,Code / 1 / 1,10,20,5,TK WALL',
      null,
      'mm',
    ],
    ['"ID","East\n(m)","North\n(m)","H","Code" / "1","10","20","5","TK\nWALL"', 'eastFirst', 'm'],
    ['# id,north,east,height,code / 1,20,10,5,TK WALL', 'northFirst', null],
    ['| ID | E | N | H | Code | / |---|---|---|---|---| / | 1 | 10 | 20 | 5 | TK WALL |', 'eastFirst', null],
    ['X Y Z Name Code / 10,20,5,1,TK WALL', null, null],
  ])('is read in %j', (text, axisOrder, unit) => {
    const reading = read(text);
    expect(summary(reading)).toBe('1 10 20 5 [TK WALL]');
    expect(reading).toMatchObject({ axisOrder, unit, plain: false, question: null });
  });

  it('gives no point and no issue of its own', () => {
    expect(summary(read('X,Y,Z / 1,0,0 / 0,1,0 / -1,0,0'))).toBe('1 1 0 0 / 2 0 1 0 / 3 -1 0 0');
  });

  it('is not found in a comment or a title that mentions north and east', () => {
    expect(summary(read('# north and east walls / A 1 2 3'))).toBe('A 1 2 3');
    expect(summary(read('North East tank / A,1,2,3'))).toBe('A 1 2 3 / 1: notNumber');
  });

  it('holds until the next one, and lends its order to typed lines', () => {
    const text = 'ID,N,E,H / A,20,10,5 / B 21 11 5 / 22 12 5 / E;N;H;ID / 13;23;5;C';
    expect(summary(read(text))).toBe('A 10 20 5 / B 11 21 5 / 1 12 22 5 / C 13 23 5');
  });

  it('takes a line with fewer or more fields by the line rules, where that is a place on the ring', () => {
    const table = 'ID,Code,E,N,H / 1,,103,200,5 / 2,W,100,203,5 / 3,,97,200,5';
    expect(summary(read(`${table} / P4,100,197,5 / P5,11,100,197`))).toMatch(
      /P4 100 197 5 \/ 6: tooFewValues$/,
    );
    expect(summary(read('X,Y,Z / 1,2,3 / 9,4,5,6 / A,7,8,9'))).toBe('1 1 2 3 / 9 4 5 6 / A 7 8 9');
  });

  it.each(['1,650,003.5,5,240,000.5,5.5', '1,13,5,20,5,5,5'])('shows that %j has been torn apart', (row) => {
    expect(summary(read(`ID,X,Y,Z / ${row}`))).toBe('2: tooManyValues');
  });

  it('gives rings and target offsets, each in its own unit', () => {
    const reading = read('Ring,Point,E (m),N (m),H (cm),Offset (mm) / R1,1,10,20,500,38 / R2,1,11,21,500,');
    expect(reading.points).toMatchObject([
      { ringColumn: 'R1', label: '1', z: 5, radialOffset: 0.038 },
      { ringColumn: 'R2', label: '1', z: 5, radialOffset: null },
    ]);
    expect(reading).toMatchObject({ unit: 'm', issues: [], notes: ['targetOffsets'] });
  });

  it('leaves plain feet as the foot that the project uses', () => {
    const text = 'E (ft),N (ft),H (ft) / 1455644.371,538542.57,681.31';
    expect(read(text)).toMatchObject({ unit: 'ft', notes: ['whichFoot'] });
    expect(read(text, { assumedUnit: 'usft' })).toMatchObject({ unit: 'usft', points: [{ x: 1455644.371 }] });
  });

  it.each([
    ['Name,Latitude,Longitude,Height / 1,47.1,19.2,100', 'geographic'],
    ['Pt,Hz,V,SD / 1,47.1,99.2,10.5', 'tableObservations'],
  ])('shows that %j holds no grid coordinates', (text, failure) => {
    expect(readText(text.replace(' / ', '\n'))).toEqual({
      ok: false,
      failure,
      table: expect.objectContaining({ columns: [...'PXYZ'] }),
    });
  });
});

describe('without a header', () => {
  it.each([
    ['1,10.5,20.5,5.5,11 / 2,11.5,21.5,5.5,12', 'PXYZD'],
    ['1,,10.5,20.5,5.5 / 2,WALL,11.5,21.5,5.5', 'PDXYZ'],
    ['1,11,10.5,20.5,5.5 / 2,11,11.5,21.5,5.5', 'PDXYZ'],
    ['A,,10.5,20.5,5.5 / B,11,11.5,21.5,5.5', 'PDXYZ'],
    ['2 / 10.5 20.5 5.5 -1035 97 59 38 / 11.5 21.5 5.5 -1164 32 19 11', 'XYZ----'],
    ['1.1,10.5,20.5,5.5,0.01,0.01 / 1.2,11.5,21.5,5.5,0.01,0.01', 'PXYZ--'],
    ['7,1,10.5,20.5,5.5 / 7,2,11.5,21.5,5.5', 'RPXYZ'],
    ['10.5,20.5,5.5,WALL / 11.5,21.5,5.5,WALL', 'XYZD'],
    [',1,10.5,20.5,5.5 / ,2,11.5,21.5,5.5', '-PXYZ'],
  ])('finds the coordinates in %j', (text, columns) => {
    const reading = read(text);
    expect(reading.table?.columns.join('')).toBe(columns);
    expect(reading).toMatchObject({ plain: false, question: null, issues: [] });
    expect(reading.points).toMatchObject([
      { x: 10.5, y: 20.5, z: 5.5 },
      { x: 11.5, y: 21.5, z: 5.5 },
    ]);
  });

  it('reports a count line that the rows do not bear out', () => {
    expect(summary(read('3 / 1 2 3 / 4 5 6'))).toBe('1 1 2 3 / 2 4 5 6 / 1: tooFewValues');
  });

  it('takes the columns it is given, over any header', () => {
    const reading = read('ID,X,Y,Z / 1,20,10,5', { columns: ['P', 'N', 'E', 'Z'] });
    expect(summary(reading)).toBe('1 10 20 5');
    expect(reading.axisOrder).toBe('northFirst');
    expect(readText('1,2,3', { columns: ['P', 'X', 'Z'] })).toEqual({ ok: false, failure: 'badColumns' });
  });
});

describe('text that can be read two ways', () => {
  it.each([
    ['A;1,250;980;12', 'thousandsMark', false, 'A 1.25 980 12', 'A 1250 980 12'],
    ['A;1.250;980,5;12,5', 'thousandsMark', false, 'A 1.25 980.5 12.5', 'A 1250 980.5 12.5'],
    ['A;1,250;2,500;3,750', 'thousandsMark', true, 'A 1.25 2.5 3.75', 'A 1250 2500 3750'],
    ['A\t1,250\t2,500.5\t3', 'thousandsMark', true, 'A 1250 2500.5 3', 'A 1.25 2500.5 3'],
    ['A,1,5,2,5,3,5', 'splitDecimals', false, 'A 1 5 2', 'A 1.5 2.5 3.5'],
    [
      '3.125 0.125 1.5 97 / -3.125 0.5 1.5 80 / 0.5 3.125 1.5 91',
      'fourthColumn',
      false,
      '3.125 0.125 1.5 97',
      '1 3.125 0.125 1.5',
    ],
    ['1 13.5 20.5 / 2 10.5 23.5 / 3 7.5 20.5', 'firstColumn', false, '1 1 13.5 20.5', '1 13.5 20.5 0'],
    ['A,11,10.5,20.5,5.5 / B,11,11.5,21.5,5.5', 'whichColumns', false, 'A 11 10.5 20.5', 'A 10.5 20.5 5.5'],
    ['ID,X,Y,Z,E,N,H / A,1,2,3,4,5,6', 'whichColumns', false, 'A 4 5 6', 'A 1 2 3'],
    ['ID,E,N,Magasság / A,1,2,3', 'heightColumn', false, 'A 1 2 3', 'A 1 2 0'],
  ])('asks about %j', (text, code, firstIsLikely, ...answers) => {
    const { question, plain } = read(text);
    expect([question?.code, question?.firstIsLikely, plain]).toEqual([code, firstIsLikely, false]);
    const firstPoint = (options) => summary(read(text, options)).split(/ \/ | \[/)[0];
    expect(firstPoint({})).toBe(answers[0]);
    expect(question.choices.map(({ options }) => firstPoint(options))).toEqual(answers);
    for (const { options } of question.choices) expect(read(text, options).question).toBeNull();
  });

  it('does not take offsets from a centre line as target offsets', () => {
    const { question, points } = read('Chainage,Offset,E,N,H / 100,-2.75,10,20,5');
    expect([question?.code, points[0].radialOffset]).toEqual(['offsetColumn', null]);
  });

  it.each([
    '0.1 271540.0078 2104023.106 -14.03 / 0.2 271539.4352 2104021.163 -14.87 / 0.3 271539.18 2104020.3 -16.8',
    '0 0 0 / 1 0.333 0 / 2 0.666 0 / 3 1 0',
    '3 0 0 / 0 3 0 / -3 0 0 / 1.8 2.4 0',
    'A;1,250;2,5;3,750',
    '1.250 2.500 3.750',
  ])('does not ask about %j', (text) => expect(read(text)).toMatchObject({ question: null, plain: true }));
});

it('leaves the rows above a header in the assumed unit and order', () => {
  const reading = read('A 13 20 5 / ID,N (mm),E (mm),H (mm) / B,22000,12000,5000');
  expect(summary(reading)).toBe('A 13 20 5 / B 12 22 5');
  expect(reading).toMatchObject({ unit: 'm', axisOrder: null, notes: ['mixedUnits'] });
});

it('finds a repeated ID after a long run of rising ones', () => {
  const lines = Array.from({ length: 30 }, (_, i) => `S${i + 1},1.5,${i}.5,3.5`);
  expect(read([...lines, lines[8]].join('\n')).issues).toMatchObject([{ line: 31, reason: 'duplicateId' }]);
});
