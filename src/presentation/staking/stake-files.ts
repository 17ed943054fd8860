import { setupOf } from '../../analysis/staking/polar';
import {
  countToSetOut,
  layoutOf,
  layoutsOf,
  MAX_SET_OUT_POINTS,
  type Layout,
} from '../../analysis/staking/stakeout';
import type { Subject } from '../../analysis/subject';
import type { Format } from '../format';
import { divisionTable } from '../tables/point-tables';
import type { PartTable } from '../tables/table';
import { partTitle, ringTitle } from '../titles';
import { asStakedTable } from './check-facts';
import { stakeoutTable } from './stake-facts';

const layoutTitle = (layout: Layout, subject: Subject): string =>
  'fit' in layout ? ringTitle(layout, subject) : partTitle(subject);

const areFewEnough = (subject: Subject): boolean => countToSetOut(subject) <= MAX_SET_OUT_POINTS;

export const divisionTables = (subject: Subject, format: Format): PartTable[] =>
  (layoutOf(subject)?.setOut.points.length !== 0 && areFewEnough(subject) ? layoutsOf(subject) : []).map(
    (layout) => ({
      // To offer the file, no ring of a long tunnel need be named or divided.
      get part() {
        return layoutTitle(layout, subject);
      },
      get table() {
        return divisionTable(layout, format);
      },
    }),
  );

export const polarTables = (subject: Subject, format: Format): PartTable[] =>
  (setupOf(subject.project)?.ok && areFewEnough(subject) ? subject.stakeouts : []).map((stakeout) => ({
    part: layoutTitle(stakeout.layout, subject),
    table: stakeoutTable(stakeout, format),
  }));

export const asStakedTables = (subject: Subject, format: Format): PartTable[] =>
  subject.staked
    .filter(({ checks }) => checks.length > 0)
    .map((stakeout) => ({
      part: layoutTitle(stakeout.layout, subject),
      table: asStakedTable(stakeout, format),
    }));
