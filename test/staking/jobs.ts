import { toggleTick, withStakes } from '../../src/analysis/staking/stakeout';
import { subjectOf } from '../../src/analysis/subject';
import { changeDesignCircle, changeLayout, changeStaking } from '../../src/project/edit-staking';
import { createProject } from '../../src/project/project';
import { NOW } from '../simulate';

export const DESIGN = -1;

export const at = (x, y, z = null) => ({ x, y, z });

/** A level circle of radius 10 about (100, 200, 5), unless `circle` says otherwise. */
export function designed({ setOut = {}, ...circle } = {}, fields = {}) {
  const empty = { ...createProject('test', 'Test', NOW), axisOrder: 'eastFirst', ...fields };
  const project = changeDesignCircle(empty, DESIGN, { center: at(100, 200, 5), radius: 10, ...circle });
  return changeLayout(project, DESIGN, setOut);
}

export const withSetup = (project, station, backsight) =>
  changeStaking(project, { station: { label: null, ...station }, backsight: { label: null, ...backsight } });

export const onSite = (project, scope = DESIGN) => subjectOf(project, scope).stakeout;

export const ticked = (project, scope, ...indexes) =>
  indexes.reduce((each, index) => toggleTick(onSite(each, scope), index), project);

export const checked = (project, scope, ...shots) =>
  withStakes(
    project,
    onSite(project, scope).layout,
    'checks',
    shots.map((shot, i) => ({ ...shot, label: `K${i + 1}` })),
  );
