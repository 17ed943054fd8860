import { judgeTyped, withOtherSign, type NumberRule } from './typed-number';

const judge = (text: string, rule?: NumberRule) => judgeTyped({ text, isCertain: false }, { rule });

function setLocale(locale: string): void {
  const { format } = new Intl.NumberFormat(locale);
  jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function (this: number) {
    return format(this);
  });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['en-GB', '1,500', [1500, 1.5]],
  ['en-GB', ' -12,345 ', [-12345, -12.345]],
  ['ja-JP', '１，５００', [1500, 1.5]],
  ['de-DE', '1.500', [1500, 1.5]],
])('in %s, asks what %s means', (locale, text, meanings) => {
  setLocale(locale);
  expect(judge(text)).toEqual({
    value: null,
    meanings,
    problem: `Do you mean ${meanings[0]} or ${meanings[1]}?`,
  });
});

it.each([
  ['en-GB', '1.500', 1.5],
  ['en-GB', '1,5', 1.5],
  ['en-GB', '1,5000', 1.5],
  ['en-GB', '0,500', 0.5],
  ['en-GB', '1234,500', 1234.5],
  ['de-DE', '1,500', 1.5],
  ['de-DE', '0.038', 0.038],
])('in %s, reads %s as %d', (locale, text, value) => {
  setLocale(locale);
  expect(judge(text)).toEqual({ value, problem: null, meanings: [] });
});

it("offers only what the field's rule allows", () => {
  setLocale('en-GB');
  expect(judge('1,500', (value) => (value > 360 ? 'Too large' : null))).toMatchObject({
    value: 1.5,
    problem: null,
  });
  expect(judge('1,500', (value) => (value % 1 ? 'Not whole' : null)).meanings).toEqual([1500]);
});

it('does not ask about a number that the app wrote', () => {
  setLocale('de-DE');
  expect(judgeTyped({ text: '11.658', isCertain: true }, {})).toMatchObject({ value: 11.658, problem: null });
});

it.each([
  ['', '-'],
  ['1.5', '-1.5'],
  ['+2', '-2'],
  ['−3', '3'],
])('turns "%s" into "%s"', (text, turned) => expect(withOtherSign(text)).toBe(turned));
