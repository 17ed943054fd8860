import type { SubjectChange } from '../../analysis/change/subject-change';
import type { FittedRing } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import type { Outline } from '../../fitting/fit';
import { distance } from '../../math/vector';
import { present } from '../facts';
import { capitalised, type Format } from '../format';
import { objectTitle, ringName } from '../titles';
import { CHANGE } from '../words/change';

interface MatchChoice {
  /** Of the present object or ring. */
  readonly id: number;
  readonly label: string;
  readonly detail?: string;
  /** The nearest come first. */
  readonly choices: () => { key: number | null | 'auto'; label: string; value?: string }[];
}

const titleOf = ({ object, ring }: FittedRing): string => capitalised(ringName(object, ring));

/** Null for a site, whose objects each have their own; and for a ring whose object has no match. */
export function matchChoice(
  { project, object, ring, isWhole }: Subject,
  change: SubjectChange,
  format: Format,
): MatchChoice | null {
  const {
    objects: [{ earlier, by }],
    rings: [paired],
    survey,
    earlierObjects,
    grid,
  } = change;
  const part = isWhole ? null : ring;
  if (!object || (part && (!earlier || !part.ok || part === object.shell))) return null;
  if (!part && by !== 'user' && earlier && project.objects.length + earlierObjects.length === 2) return null;
  const own: Outline | null = part?.ok ? part.fit : object.outline;
  const id = part ? part.ring.id : object.object.id;
  const candidates = () =>
    part
      ? (earlier?.sound ?? []).map((each) => ({ key: each.ring.id, label: titleOf(each), outline: each.fit }))
      : earlierObjects.flatMap((each) =>
          each.outline && each.sound.length > 0
            ? { key: each.object.id, label: objectTitle(each), outline: each.outline }
            : [],
        );
  const basis = survey.matches.some((match) => match.id === id) ? 'user' : part ? null : by;
  return {
    id,
    label: (part ? paired && titleOf(paired.earlier) : earlier && objectTitle(earlier)) ?? CHANGE.match.none,
    detail: basis ? CHANGE.match.by[basis] : undefined,
    choices: () => [
      { key: 'auto' as const, label: CHANGE.match.auto },
      { key: null, label: CHANGE.match.none },
      ...candidates()
        .map((each) => ({
          ...each,
          away: own && grid === 'same' ? distance(own.center, each.outline.center) : 0,
        }))
        .sort((a, b) => a.away - b.away)
        .map(({ key, label, outline, away }) => ({
          key,
          label,
          value: present([`R ${format.number(outline.radius)}`, away && `${format.length(away)} away`]).join(
            ', ',
          ),
        })),
    ],
  };
}
