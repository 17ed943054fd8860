import { setupOf } from '../../analysis/staking/polar';
import {
  countToSetOut,
  layoutsOf,
  MAX_SET_OUT_POINTS,
  stakedIn,
  stakeoutOf,
} from '../../analysis/staking/stakeout';
import type { Layout } from '../../analysis/staking/stakeout';
import type { Subject } from '../../analysis/subject';
import type { Format } from '../format';
import { partTitle, ringTitle } from '../titles';
import type { PartTable } from '../trades/trade-tables';
import { asStakedTable } from './check-facts';
import { stakeoutTable } from './stake-facts';

export const STAKE_FILES = {
  polar: { label: 'Polar values as CSV', detail: 'Each point to set out, with its angle and distance' },
  checks: { label: 'As staked as CSV', detail: 'Where each check shot lies from its point' },
};

type StakeFile = keyof typeof STAKE_FILES;

export const isStakeFile = (name: string): name is StakeFile => name in STAKE_FILES;

export const layoutTitle = (layout: Layout, subject: Subject): string =>
  'fit' in layout ? ringTitle(layout, subject) : partTitle(subject);

/** None without a station, or without check shots. */
export function stakeTables(name: StakeFile, subject: Subject, format: Format): PartTable[] {
  const { project } = subject;
  const hasPolar = name === 'polar' && setupOf(project)?.ok && countToSetOut(subject) <= MAX_SET_OUT_POINTS;
  const stakeouts =
    name === 'checks'
      ? stakedIn(subject).filter(({ checks }) => checks.length > 0)
      : (hasPolar ? layoutsOf(subject) : []).map((layout) => stakeoutOf(project, layout));
  return stakeouts.map((stakeout) => ({
    part: layoutTitle(stakeout.layout, subject),
    table: (name === 'checks' ? asStakedTable : stakeoutTable)(stakeout, format),
  }));
}
