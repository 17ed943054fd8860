import { unitNamed, type StatedUnit } from '../reading/file-unit';
import type { ColumnRole } from '../reading/reading';

export interface ColumnName {
  readonly role: ColumnRole;
  /** Among columns of one role, the lowest rank is taken. */
  readonly rank: number;
  readonly unit: StatedUnit | null;
}

/** A name that only contains a known word, such as "Measured easting". */
export const LOOSE_RANK = 3;

const NAMES_BY_RANK: readonly Partial<Record<ColumnRole, string>>[] = [
  {
    P: `id point pt pnt pid pointid ptid pointno ptno pointnr pointnum ptnum pointnumber pointname ptname
        punkt punktnummer punktnr pkt pktnr pnr punto ponto matricule pont psz punktname nopunto nomepunto nombrepunto
        idpunto idponto nomeponto nopoint nompoint numéropoint точка пункт номерточки имяточки noточки
        点号 点名 點號 點名 点番 点番号 点名称 测点 測点 測点名`,
    X: 'x xcoord',
    Y: 'y ycoord',
    Z: 'z zcoord elevation elev el rl reducedlevel orthoheight orthometricheight elevación elevacion élévation elevação elevacao отметка 高程 标高 標高',
    E: 'e east easting eastings ost ostwert rechts rechtswert rw est este leste oost öst øst восток восточная 东 東',
    N: 'n north northing northings nord nordwert hoch hochwert hw norte noord norr север северная 北',
    D: `code pointcode ptcode featurecode fieldcode punktcode punktart codepoint kode kod kód codigo código
        codice код кодточки 编码 代码 編碼 コード`,
    R: 'ring ringno ringnr ringid ringnumber ringname anillo anneau anel кольцо 环号 リング リング番号',
    O: 'targetoffset prismoffset radialoffset',
    A: 'normaloffset axialoffset',
    C: 'chainage ch chain chn stationing stationierung pk progresiva abscisa пикет пк 里程 追加距離',
  },
  {
    P: 'name label p pn nom nombre nome naam имя название 名称',
    Z: 'h height ht level lvl alt altitude höhe hoehe hohe kote cota quota hoogte höjd høyde высота altura altitud cote hauteur 高度 高さ',
    D: `description desc descr d rawdescription fulldescription pointdescription pointdesc ptdesc feature
        beschreibung descripción descripcion descrição descricao désignation описание 描述 説明 属性`,
    O: 'offset',
  },
  {
    P: 'no nr num number nummer numero numéro número index station stn sta pile pileno номер 编号 序号 番号',
    D: 'remark remarks note notes comment comments bemerkung observaciones observação remarque примечание 备注 備考',
  },
];

const KNOWN = new Map(
  NAMES_BY_RANK.flatMap((names, rank) =>
    Object.entries(names).flatMap(([role, list]) =>
      list.split(/\s+/).map((name) => [name, { role: role as ColumnRole, rank }] as const),
    ),
  ),
);

const FILLER =
  /^(co|coords?|coordinates?|ordinate|koordinate|coordenadas?|coordonnées?|координата|grid|local|pos|position|value|in|de|del|do|du)$/;
const NOT_A_COORDINATE =
  /^([dsv]|sd|std|stdev|sigma|delta|diff|dev|deviation|res|residual|err|error|rms|accuracy|precision|quality|normal|offset|target|prism|reflector|rod|instrument|inst|antenna|station|stn)$/;

const BETWEEN_WORDS = `\\s_.,:;|#/()[\\]{}*°º"'=-`;
const WORD = new RegExp(`[^${BETWEEN_WORDS}]+`, 'g');

/** Russian headers write X, Y and H with the letters of their own alphabet that look the same. */
const LOOK_ALIKES: Record<string, string> = { х: 'x', у: 'y', н: 'h' };

function inLowerCase(text: string): string {
  const lower = text.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  if (!/[^\0-\x7f]/.test(lower)) return lower;
  // Chinese and Japanese join the word for coordinate to the name, and may use full-width letters.
  return lower
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[坐座][标標]/g, ' ')
    .replace(/n°/g, 'no ')
    .replace(/[а-я]+/g, (word) => LOOK_ALIKES[word] ?? word);
}

const wordsOf = (text: string): string[] => inLowerCase(text).match(WORD) ?? [];

const [NAMES_X, NAMES_Y, NAMES_EAST, NAMES_NORTH] = (['X', 'Y', 'E', 'N'] as const).map((role) => {
  const names = [...KNOWN.keys()].filter((name) => KNOWN.get(name)?.role === role);
  return new RegExp(`[${BETWEEN_WORDS}](?:${names.join('|')})[${BETWEEN_WORDS}]`);
});

/** A quick test that spares most lines the search for a header. */
export function namesPlanAxes(line: string): boolean {
  const text = ` ${inLowerCase(line)} `;
  return (NAMES_X.test(text) && NAMES_Y.test(text)) || (NAMES_NORTH.test(text) && NAMES_EAST.test(text));
}

function splitUnit(words: readonly string[]): { words: readonly string[]; unit: StatedUnit | null } {
  for (let from = Math.max(1, words.length - 3); from < words.length; from++) {
    const unit = unitNamed(words.slice(from).join(''));
    if (unit) return { words: words.slice(0, from), unit };
  }
  return { words, unit: null };
}

/** A heading in lower case, its words parted by single spaces, and the unit that it ends with. */
export function splitHeading(cell: string): { name: string; unit: StatedUnit | null } {
  const { words, unit } = splitUnit(wordsOf(cell));
  return { name: words.join(' '), unit };
}

/** In "X (north)" the compass word decides. */
function looseRole(words: readonly string[]): ColumnRole | undefined {
  if (words.length > 4 || words.some((word) => NOT_A_COORDINATE.test(word))) return undefined;
  const roles = words.map((word) => KNOWN.get(word)?.role);
  return (
    (['E', 'N', 'Z', 'X', 'Y', 'C'] as const).find((role) => roles.includes(role)) ??
    (/^(code|desc)/.test(words[words.length - 1]) ? 'D' : undefined)
  );
}

/** What a header cell such as `Easting (m)`, `PT_NO` or `x-coord` names, if anything. */
export function columnNamed(cell: string): ColumnName | null {
  if (cell.length > 60) return null;
  const { words: named, unit } = splitUnit(wordsOf(cell));
  const words = named.filter((word) => !FILLER.test(word));
  const exact = KNOWN.get(words.join(''));
  if (exact) return { ...exact, unit };
  const role = looseRole(words);
  return role ? { role, rank: LOOSE_RANK, unit } : null;
}
