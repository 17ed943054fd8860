import { read, summary } from '../../../test/read-summary';

describe('one line', () => {
  it.each([
    'A;1.5;2.5;3.5',
    'A,1.5,2.5,3.5',
    'A\t1.5\t2.5\t3.5',
    '  A   1.5  2.5 3.5 ',
    'A, 1.5, 2.5, 3.5',
    'A ; 1.5 ; 2.5 ; 3.5 ;',
    'A|1.5|2.5|3.5',
    'A 1.5,2.5,3.5',
    'A;1.5,2.5 3.5',
    'A, 1.5 2.5 3.5',
    'A\t1.5 2.5 3.5',
    'A\t\t1.5\t\t2.5\t3.5',
    '\tA\t1.5\t2.5\t3.5',
    'A;1,5;2,5;3,5',
    'A 1,5 2,5 3,5',
    'A; 1,5 2,5 3,5',
    'A, 1,5, 2,5, 3,5',
    '"A","1,5","2,5","3,5"',
    "'A','1.5','2.5','3.5'",
    '"A,1.5,2.5,3.5"',
    'A,+1.5,25e-1,0.35E+01,,,',
  ])('reads %j', (line) => expect(summary(read(line))).toBe('A 1.5 2.5 3.5'));

  it.each([
    ['1 2 3', '1 1 2 3'],
    ['7 1 2 3', '7 1 2 3'],
    ['7,1,2,3;', '7 1 2 3'],
    ['007,1,2,3', '007 1 2 3'],
    ['0.10,1,2,−3', '0.10 1 2 -3'],
    ['1,500 200,125 300,5', '1 1.5 200.125 300.5'],
    ['100,200,300', '1 100 200 300'],
    ['A,1,2,3,4', 'A 1 2 3 [4]'],
    ['A 1 2 3 TK WALL', 'A 1 2 3 [TK WALL]'],
    ['7,1,2,3,TK WALL', '7 1 2 3 [TK WALL]'],
    ['7,1,2,3,6" PIPE', '7 1 2 3 [6" PIPE]'],
    ['TK 7,1.5,2.5,3.5,"a, ""b"""', 'TK 7 1.5 2.5 3.5 [a, "b"]'],
    ['7;5 240 000,5;650 000,5;5', '7 5240000.5 650000.5 5'],
    ['7 5,240,000.5 650,000.5 5.5', '7 5240000.5 650000.5 5.5'],
    ['x;abc;2', '1: notNumber'],
    ['1 2', '1: tooFewValues'],
    ['A,1,2', '1: tooFewValues'],
    ['A,0x10,2,3', '1: notNumber'],
    ['A,1,Infinity,3', '1: notNumber'],
    ['A;1,5;;3,5', '1: missingValue'],
  ])('reads %j as %j', (line, expected) => expect(summary(read(line))).toBe(expected));
});

describe('several lines', () => {
  it('reads pasted IDs with semicolons, and needs no preview for them', () => {
    const reading = read('A;100;200;10 / B;101;201;10 / C;102;200;10 / D;101;199;10');
    expect(summary(reading)).toBe('A 100 200 10 / B 101 201 10 / C 102 200 10 / D 101 199 10');
    expect(reading).toMatchObject({ plain: true, question: null, axisOrder: null, unit: null, notes: [] });
  });

  it('reads each line in its own separator, numbers those without an ID and flags a repeated one', () => {
    expect(summary(read('A;1,5;2;3 / 4 5 6 / # note /  / 9,7,8,9 / 1.5,1,1 / A\t2\t2\t2'))).toBe(
      'A 1.5 2 3 / 1 4 5 6 / 9 7 8 9 / 2 1.5 1 1 / A 2 2 2 / 7: duplicateId',
    );
  });

  it.each(['\n', '\r\n', '\r'])('counts lines that end in %j as an editor does', (end) => {
    const { points, issues } = read(['# job', '', '1 2 3', 'oops', ',,,', '4 5 6', ''].join(end));
    expect(points.map((point) => point.sourceLine)).toEqual([3, 6]);
    expect(issues).toEqual([{ line: 4, text: 'oops', reason: 'tooFewValues' }]);
  });

  it.each([
    ['7,100.0,,5.0', 'missingValue'],
    ['7, 100.0, , 5.0', 'missingValue'],
    ['7\t100.0\t\t5.0', 'missingValue'],
    ['7,100.0,200.0,', 'missingValue'],
    ['7,100.0,200.0,,WALL', 'missingValue'],
    ['7,,200.0,5.0,11', 'missingValue'],
    ['7,100.0,200.0,5.O', 'notNumber'],
    ['7,100.0,200.0', 'tooFewValues'],
    ['7 100.0 200.0', 'tooFewValues'],
    ['P7,100.0,200.0', 'tooFewValues'],
    ['7;1 100,5;2 200,5;', 'missingValue'],
    ['08TP        00000009510.50400000    908.83800000    19.69900000', 'notNumber'],
  ])('reports %j among full rows', (line, reason) => {
    const full = '1,103,200,5 / 2\t100\t203\t5 / 3,97,200,5';
    const { points, issues } = read(`${full}${'\n'.repeat(5000)}${line}`);
    expect(points.map((point) => point.label)).toEqual(['1', '2', '3']);
    expect(issues).toEqual([{ line: 5003, text: line, reason }]);
  });

  it('takes three numbers among rows with IDs as a point where they are not an ID and a place on the ring', () => {
    const full = '1,103,200,5 / 2,100,203,5 / 3,97,200,5';
    expect(summary(read(`${full} / 100 197 5 / 500 900 7`))).toMatch(/ \/ 4 100 197 5 \/ 5 500 900 7$/);
  });

  it.each(['1.5 2.5 / 3.5 4.5', '1,5;2,5 / 3,5;4,5', '1,5 2,5 / 3,5 4,5', 'X,Y,Z / 1.5,2.5, / 3.5,4.5,'])(
    'takes %j, with no heights, as level',
    (text) => {
      expect(summary(read(text))).toBe('1 1.5 2.5 0 / 2 3.5 4.5 0');
      expect(read(text)).toMatchObject({ notes: ['noHeights'], plain: false });
    },
  );

  it('takes what could be an ID before a comma as thousands where it repeats', () => {
    expect(read('1,003.5 20 5 / 1,000.5 23 5 / 1,001.5 17 5').points.map(({ x }) => x)).toEqual([
      1003.5, 1000.5, 1001.5,
    ]);
    expect(summary(read('1,103.5 20 5 / 2,100.5 23 5'))).toBe('1 103.5 20 5 / 2 100.5 23 5');
  });

  it('follows the assumed order where the text does not say', () => {
    expect(summary(read('A 1 2 3', { assumedOrder: 'northFirst' }))).toBe('A 2 1 3');
    expect(summary(read('ID,E,N,H / A,1,2,3', { assumedOrder: 'northFirst' }))).toBe('A 1 2 3');
  });
});

describe('typing', () => {
  const finished = [
    'A;1,234;2,345;3,456 / B;4,234;5,345;6,456',
    '13 20 5 / 10 23 5 / 7 20 5',
    '3,0,0, / 0,3,0, / 1,2,0,',
    '1,13.5,20.5,5.5,11 / 2,10.5,23.5,5.5,11',
    '1,11,13.5,20.5,5.5',
    'Pt,North,East,Elev,Desc / 1,20.5,13.5,5,TK WALL / 2,23.5,10.5,5,TK WALL',
    '13.5 20.5 5.5 -1035 97 59 38',
  ];
  const typed = [
    '9,11,-10.5,17.5,-5.5',
    'P9; 10,5; 17,5; 5,5',
    '"P 9",10.5,17.5,5,"a, b"',
    '9 10.5 17.5 5.5 TK WALL',
  ];

  it.each(finished)('never changes how %j reads', (text) => {
    const lines = text.split(' / ').length;
    const before = read(text).points;
    expect(before.length).toBeGreaterThan(0);
    for (const line of typed) {
      for (let length = 1; length <= line.length; length++) {
        const { points } = read(`${text}\n${line.slice(0, length)}`);
        expect([line.slice(0, length), points.filter((point) => point.sourceLine <= lines)]).toEqual([
          line.slice(0, length),
          before,
        ]);
      }
    }
  });

  it('does not let an open quote swallow the lines below it', () => {
    expect(summary(read('"P / A,1,2,3 / B,4,5,6,"x"'))).toBe('A 1 2 3 / B 4 5 6 [x] / 1: tooFewValues');
  });
});

it('takes a comma before a zero as a thousands mark, not as the end of an ID', () => {
  expect(summary(read('1,003.5 20 5 / 1,000.5 23 5 / 997.5 20 5'))).toBe(
    '1 1003.5 20 5 / 2 1000.5 23 5 / 3 997.5 20 5',
  );
});
