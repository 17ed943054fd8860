import { columnNamed, LOOSE_RANK, splitHeading } from './header-names';

const ANGLE =
  /^(hz\d?|h ?z|[hvz] ?a|[hv]ang(le)?|hcr|vcr|ar|ze|zd|vz|az|brg|angles?|zenith?|azimuth?e?|acimut|bearing|direction|richtung|\S*winkel|[aáâ]ngulo|cenital|z[eé]nital|gisement|угол|азимут|г[ку]|в[ку]|\S*角度?|天[顶頂]距)$/;
const DISTANCE =
  /^([sh] ?d|d[ih]|[sh]?dist|(slope|hor)?distance|slopedist|\S*(strecke|distanz)|dist[aâ]ncia|расстояние|проложение|[斜平]距|\S*距[离離])$/;
const LATITUDE = /^(lat|latitude?|breite(ngrad)?|широта|[纬緯]度)$/;
const LONGITUDE = /^(lon|long|lng|longitude?|länge(ngrad)?|долгота|[经経]度)$/;

const LONGEST_HEADING = 400;

export type OtherHeading = 'geographic' | 'tableObservations' | 'noPlanColumns' | 'unknown';

/**
 * What a line heads, if it is the header of a table that holds no grid coordinates. `widthBelow` gives the
 * number of fields in the next row of numbers.
 */
export function otherHeading(line: string, widthBelow: () => number): OtherHeading | null {
  // Values and `Key: value` belong to a title.
  if (line.length > LONGEST_HEADING || /\d[.,]\d|[:=]/.test(line)) return null;
  const text = line.replace(/^\s*#+|"|\([^()]*\)|\[[^[\]]*\]/g, '').trim();
  const isSpaced = !/[\t;|,]| {2}/.test(text);
  const cells = text.split(isSpaced ? ' ' : /[\t;|,]| {2,}/).filter((cell) => cell.trim() !== '');
  const words = cells.map((cell) => splitHeading(cell).name).map((name) => [name, ...name.split(' ')]);
  const count = (names: RegExp): number =>
    words.filter((each) => each.some((word) => names.test(word))).length;
  const known = cells.filter((cell) => columnNamed(cell) ?? /^\s*v\s*$/i.test(cell)).length;
  const isHeader = (named: number): boolean =>
    (named + known) * 2 > cells.length || cells.length === widthBelow();

  if (count(LATITUDE) > 0 && count(LONGITUDE) > 0) return isHeader(2) ? 'geographic' : null;
  const measures = count(ANGLE) + count(DISTANCE);
  if (measures >= 2 ? isHeader(measures) : measures === 1 && known >= Math.max(2, cells.length - 1))
    return 'tableObservations';
  const isOtherName = (cell: string): boolean => /[PZCODR]/.test(columnNamed(cell)?.role ?? '');
  if (!isSpaced && cells.length > 1 && cells.every(isOtherName) && cells.length === widthBelow())
    return 'noPlanColumns';

  // Such as `Point  dE  dN  dH` over residuals. Between single spaces it is more likely a sentence.
  const first = columnNamed(cells[0] ?? '');
  const namesPoints = first?.role === 'P' && first.rank < LOOSE_RANK;
  const isTerse = !isSpaced || cells.slice(1).every((cell) => /^[dvsΔσ][xyzenh]$/i.test(cell));
  return namesPoints && isTerse && cells.length >= 4 && !/\d/.test(text) && cells.length === widthBelow()
    ? 'unknown'
    : null;
}
