import type { Subject } from '../../analysis/subject';
import { countOf } from '../format';
import { groupingSentence } from '../titles';

export const GROUPING = {
  title: (objectCount: number): string => (objectCount > 1 ? 'Objects and rings' : 'Rings'),
  opener({ project, ring, scope }: Subject): { label: string; detail?: string } {
    if (ring && scope === null) return { label: 'Split into rings' };
    if (scope !== null) return { label: 'Rename, merge, split or move points' };
    const detail =
      project.objects.length > 1
        ? 'Name, merge, split or delete objects; move points'
        : 'Change or undo the split, rename rings, move points';
    return { label: groupingSentence(project), detail };
  },
  ruleTitle: 'How the points are grouped',
  rule: {
    label: 'Rule',
    options: [
      { value: 'auto', label: 'Automatic', detail: 'The objects and rings that the geometry bears out' },
      { value: 'one', label: 'One ring', detail: 'Undo every split' },
      { value: 'column', label: 'By the ring column' },
      { value: 'id', label: 'By ID', detail: 'Such as 12.3, R12-3 or 121' },
      { value: 'code', label: 'By code' },
      { value: 'height', label: 'By gaps in height' },
      { value: 'axis', label: 'By gaps along the axis' },
    ],
  },
  done: 'Show the result',
  none: 'On no object',
  size: (points: number, rings = 1): string =>
    rings > 1 ? countOf(rings, 'ring') : countOf(points, 'point'),
  name: 'Name',
  noName: 'Enter a name. The old one stays until then.',
  nameTaken: 'Another ring or object has this name. The old one stays.',
  choose: (name: string): string => `Choose ${name}`,
  chooseAll: 'Choose all',
  chooseNone: 'Choose none',
  move: 'Move to…',
  moveTitle: (count: number): string => `Move ${countOf(count, 'point')} to`,
  moved: (count: number): string => `${countOf(count, 'point')} moved`,
  newRing: 'A new ring',
  newObject: 'A new object',
  noObject: 'No object',
  find: 'Find by name',
  merge: 'Merge into another object',
  mergeTitle: 'Merge into',
  merged: 'Objects merged',
  mergeQuestion: {
    title: 'Are the two one ring?',
    choices: [
      { key: 'one', label: 'Yes, fit one circle to both' },
      { key: 'apart', label: 'No, two rings of one object' },
    ],
  },
  split: 'Make an object of these',
  splitOff: 'Object split',
  delete: 'Delete this object',
  deleted: 'Object deleted. Its points lie on no object',
} as const;
