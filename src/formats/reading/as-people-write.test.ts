import { read, summary } from '../../../test/read-summary';

it.each([
  ['a blank after the ID and commas after that', 'P1 103.250, 200.125, 5.500'],
  ['columns lined up in mail', 'P1 \u00a0 103.250 \u00a0 \u00a0200.125\u00a0\u00a05.500'],
  ['no-break spaces from a web page', 'P1\u00a0103.250\u00a0200.125\u00a05.500'],
])('reads %s', (_, text) => expect(summary(read(text))).toBe('P1 103.25 200.125 5.5'));

it.each([' ', '\u00a0', '\u202f'])(
  'keeps thousands grouped by %j whole where heights are missing',
  (mark) => {
    const text = 'A;1_234,5;2_345,6 / B;1_235,5;2_346,6'.replaceAll('_', mark);
    expect(summary(read(text))).toBe('A 1234.5 2345.6 0 / B 1235.5 2346.6 0');
  },
);

it.each(['5.120m', 'RL5.120', '(5.120)', '5.120-', '5.120.'])(
  'does not take the height %s as the code of a level point',
  (height) => {
    const text = `A,10.5,20.5,${height} / 11.5,21.5,${height}`;
    expect(summary(read(text))).toBe('1: notNumber / 2: notNumber');
  },
);

it.each([',', ';', '\t', ' '])(
  'asks whether the 1 of "TK 1" is X, before %j and two numbers',
  (separator) => {
    const text = 'TK 1,13.5,20.5 / TK 2,10.5,23.5 / TK 3,7.5,20.5'.replaceAll(',', separator);
    const { question } = read(text);
    expect(question).toMatchObject({ code: 'firstColumn', firstIsLikely: false });
    expect(summary(read(text, question.choices[1].options))).toBe(
      '1 13.5 20.5 0 / 2 10.5 23.5 0 / 3 7.5 20.5 0',
    );
  },
);

it('follows an SDR header that has a blank before it', () => {
  const record = `08KI${'1'.padStart(16)}${['10.5', '20.5', '5.5'].map((value) => value.padEnd(16)).join('')}`;
  const reading = read(` 00NMSDR33 V04-04.02     12-Mar-25 09:30 121121\n${record}`);
  expect([summary(reading), reading.unit]).toEqual(['1 10.5 20.5 5.5', 'ft']);
});
