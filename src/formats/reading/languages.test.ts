import { read, summary } from '../../../test/read-summary';
import { choiceLabel } from '../../presentation/read-questions';
import { readBytes } from './read-points';

const POINT = '1 650000.25 5240000.5 5.1';

it.each([
  'Punto,Norte,Este,Cota,Descripción',
  'Nº de punto,Coordenada Norte,Coordenada Este,Elevación,Código',
  'N°,Nord,Est,Altitude,Désignation',
  'Punktnummer,Hochwert,Rechtswert,Höhe,Punktcode',
  'Ponto,Norte,Leste,Elevação,Descrição',
  '№ точки,Север,Восток,Отметка,Описание',
  '点号,北坐标,东坐标,高程,编码',
  '点名,Ｘ座標（北）,Ｙ座標（東）,標高,コード',
  '#,North,East,Elev,Point Description',
  'N,North,East,H,Field code',
])('knows the header %j', (header) => {
  expect(summary(read(`${header} / 1,5240000.5,650000.25,5.1,TK WALL`))).toBe(`${POINT} [TK WALL]`);
});

it.each(['Point Description', 'Field code', 'Point Code'])('takes %j between spaces as one name', (name) => {
  expect(summary(read(`Point N E H ${name} / 1 5240000.5 650000.25 5.1 TK WALL`))).toBe(`${POINT} [TK WALL]`);
});

const fileOf = (hex: string, rest: string) => Buffer.concat([Buffer.from(hex, 'hex'), Buffer.from(rest)]);

it.each([
  [
    'windows-1251',
    'd2eef7eae03bd1e5e2e5f03bc2eef1f2eeea3bc2fbf1eef2e0',
    '1;5240000,5;650000,25;5,1',
    'Cyrillic: Точка Север Восток Высота',
  ],
  [
    'gbk',
    'b5e3bac52cb1b1d7f8b1ea2cb6abd7f8b1ea2cb8dfb3cc',
    '1,5240000.5,650000.25,5.1',
    'Simplified Chinese: 点号 北坐标 东坐标 高程',
  ],
  [
    'shift_jis',
    '935f96bc2c5828966b292c5928938c292c5a',
    '1,5240000.5,650000.25,5.1',
    'Japanese: 点名 X(北) Y(東)',
  ],
])('asks about a header in %s, showing how it reads', (encoding, header, row, label) => {
  const bytes = fileOf(header, `\r\n${row}`);
  const { question } = readBytes(bytes);
  expect(question).toMatchObject({ code: 'encoding', line: 1, firstIsLikely: false });
  const choice = question.choices.find(({ options }) => options.encoding === encoding);
  const answered = readBytes(bytes, choice.options);
  expect([choiceLabel(choice), summary(answered), answered.question]).toEqual([label, POINT, null]);
});

it('asks about names that are nonsense, but lets a caller go on', () => {
  expect(readBytes(fileOf('d1f2e5ede0', '1,1.5,2.5,3.5')).question).toMatchObject({
    code: 'encoding',
    firstIsLikely: true,
  });
});

it.each(['Relevé du réservoir\nSüd,1,2,3,Größe', 'Ponto;Leste;Norte;Elevação;Precisão\n1;1;2;3;4'])(
  'does not ask about %j in Latin-1',
  (text) => {
    expect(readBytes(Buffer.from(text, 'latin1'))).toMatchObject({
      question: null,
      points: [{ x: 1, y: 2, z: 3 }],
    });
  },
);
