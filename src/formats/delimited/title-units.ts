import { unitNamed, type StatedUnit } from '../reading/file-unit';

export interface TitleUnits {
  readonly plan?: StatedUnit;
  readonly height?: StatedUnit;
}

const MENTION =
  /\bunits?\b[\s:=,;]+|\b(co-?ord(inate)?s|values|dimensions|measurements|lengths|distances) (?=(are )?in )|[([]/gi;
/** A unit in brackets: one that is written out may stand anywhere, and a short one only at the end of a plain title. */
const WRITTEN_OUT = /^[a-z. ]*(feet|foot|met(er|re)s|inches)[)\]](?!\W*\d)/i;
const ENDS_TITLE = /^(in )?(US ?|us ?)?(m|mm|ft)[)\]][\s",;.]*$/;
const OF_HEIGHTS = /\b(vert(ical)?|heights?|elev(ation)?s?)\W{1,2}$/i;
const OF_BOTH = /(\band|[&/]) ?\w+\W{1,2}$/i;
const OF_OTHER_THINGS =
  /\b(pressure|prism|constant|offsets?|tolerances?|residuals?|deviations?|settlements?|thickness|accuracy|errors?|diameters?|radius|(instrument|target|antenna) heights?)\W{1,2}$/i;
/** Words, short of a plant's tag such as `M-101`. */
const WORDS = /^[a-z. ]{1,32}(?![a-z]|-?\d|-[a-z])/i;
/** Before other words, "in" is the preposition, unless a gap or the next `Key:` parts them. */
const LONE_IN = /^[Ii][Nn]\.?(\s*($|[,;()|/"])|\t| {2}|( [A-Z]\w*)( \w+)? ?[:=])/;

function unitAtStart(text: string): StatedUnit | null {
  const words = (WORDS.exec(text)?.[0] ?? '').replace(/^(are +)?(in\b *)?/i, '').split(' ');
  const named = [3, 2, 1].map((count) => unitNamed(words.slice(0, count).join(''))).find(Boolean);
  return named ?? (LONE_IN.test(text) ? 'in' : null);
}

/** Adds what a title or comment such as `Units: US survey feet` says; the first word on each unit stands. */
export function withTitleUnits(known: TitleUnits, line: string): TitleUnits {
  // Most lines mention none, and `matchAll` copies its pattern first.
  if (line.search(MENTION) < 0) return known;
  let units = known;
  for (const { index, 0: mention } of line.matchAll(MENTION)) {
    const before = line.slice(0, index);
    const after = line.slice(index + mention.length);
    const isBracket = mention.length === 1;
    if (isBracket && !WRITTEN_OUT.test(after) && (!ENDS_TITLE.test(after) || /[;\t|]|,\S/.test(before)))
      continue;
    const unit = unitAtStart(after);
    if (!unit || OF_OTHER_THINGS.test(before)) continue;
    units = { [OF_HEIGHTS.test(before) && !OF_BOTH.test(before) ? 'height' : 'plan']: unit, ...units };
  }
  return units;
}
