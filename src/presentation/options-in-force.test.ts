import { LEVEL_RING } from '../../test/jobs';
import { projectFromText } from '../../test/simulate';
import { moveToNewObject } from '../project/edit-grouping';
import { changeFitOptions, changeSetOut, editRings, withSchedule } from '../project/edit-objects';
import { withoutPoints } from '../project/edit-points';
import { withoutOptionsInForce } from '../project/options-in-force';
import { DEFAULT_SETTINGS } from '../project/settings';
import { createFormat } from './format';
import { optionsInForce } from './options-in-force';

const shown = (project) => optionsInForce(project, createFormat(project, DEFAULT_SETTINGS));
const HABITS = { method: 'geometric', accuracy: 0.002 };
const plain = changeSetOut(projectFromText(LEVEL_RING, { fitOptions: HABITS }), null, { parts: 24 });

function withEveryOption() {
  const axis = [0, 1].map((chainage) => ({ chainage, x: chainage, y: 0, z: 0 }));
  const project = projectFromText(LEVEL_RING, {
    fitOptions: { ...HABITS, radialOffset: 0.035, normalOffset: -0.1, heldRadius: 3.035, plane: 'level' },
    design: { radius: 3, radialTolerance: 0.01, axis },
  });
  const piles = [{ name: '1', x: 10, y: 20, cutOff: null, diameter: null }];
  return changeSetOut(withSchedule(project, { piles, statesOrder: true }), null, {
    offset: 1.5,
    radius: 2,
    parts: 24,
  });
}

it('says nothing of a plain project', () => {
  expect(shown(plain)).toBe('');
});

it('names all that outlasts the points', () => {
  expect(shown(withoutPoints(withEveryOption())).split('\n')).toEqual([
    'Target offset +35.0 mm',
    'Target offset along the normal -100.0 mm',
    'Held radius 3.035 m',
    'Plane level',
    'Set-out offset 1.500 m',
    'Set-out radius 2.000 m',
    'Design radius 3.000 m',
    'Tolerances',
    'Design axis',
    'Schedule',
  ]);
});

it('resets just what it names', () => {
  const { objects, schedule, survey } = withoutOptionsInForce(withEveryOption());
  expect([objects, schedule, survey]).toEqual([plain.objects, null, plain.survey]);
});

it('names, and resets, what only one of several objects has', () => {
  const site = moveToNewObject(plain, [0, 2, 4, 6]);
  const { id } = site.objects[1];
  const project = editRings(changeFitOptions(site, id, { radialOffset: 0.02 }), id, () => ({
    designRadius: 3,
  }));
  expect([shown(project), shown(withoutOptionsInForce(project))]).toEqual([
    'Target offset varies\nDesign circle',
    '',
  ]);
});
