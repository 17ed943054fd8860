import * as v from 'valibot';
import { ELEVATION_UNITS, MAX_LEVELS_TEXT } from '../../project/levels';
import { ISSUE_REASONS } from '../../project/line-issues';
import { GROUPING_RULES, JOB_DETAIL_NAMES, SPLIT_BASES } from '../../project/project';
import { LENGTH_UNITS } from '../../project/units';
import { Design, FitOptions, SetOut, Shell, SHELL_VALUES, StoredObject, StoredRing } from './objects';
import { Piles, Points, Stations } from './points';
import { Staking } from './staking';
import { Finite, Flag, OptionalSize, orNull, Time, Whole } from './values';

const LineParts = v.partial(
  v.strictObject({
    ...v.entriesFromList(['label', 'code', 'ringColumn'], v.string()),
    ...v.entriesFromList(['x', 'y', 'z', 'radialOffset', 'normalOffset'], Finite),
  }),
);

const Issue = v.object({
  line: Whole,
  text: v.string(),
  reason: v.picklist(ISSUE_REASONS),
  parts: v.optional(LineParts),
  unit: v.optional(v.picklist(LENGTH_UNITS)),
});

const Survey = v.object({
  date: v.string(),
  text: v.nullable(v.string()),
  points: Points,
  issues: v.array(Issue),
});

const EarlierSurvey = v.object({
  name: v.string(),
  date: v.string(),
  points: Points,
  objects: v.array(StoredObject),
  hasOwnTargets: v.boolean(),
  matches: v.array(v.object({ id: Whole, earlierId: v.nullable(Whole) })),
});

const PointIds = v.array(Whole);

const Grouping = v.object({
  rule: v.picklist(GROUPING_RULES),
  basis: v.nullable(v.picklist(SPLIT_BASES)),
  formerRings: v.array(v.object({ part: StoredRing, pointIds: PointIds })),
  formerObjects: v.array(v.object({ part: StoredObject, pointIds: PointIds })),
});

const Schedule = v.object({ piles: Piles, statesOrder: v.boolean() });

const LevelList = v.object({
  ...SHELL_VALUES,
  text: v.string(),
  unit: v.picklist(LENGTH_UNITS),
  elevationUnit: orNull(v.picklist(ELEVATION_UNITS)),
  levels: v.pipe(
    v.array(v.object({ label: v.string(), bearingDeg: Finite, height: Finite })),
    v.maxLength(MAX_LEVELS_TEXT),
  ),
  diameter: OptionalSize,
  accuracy: OptionalSize,
});

export const Stored = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: Time,
  updatedAt: Time,
  details: v.object({
    ...v.entriesFromList(JOB_DETAIL_NAMES, v.optional(v.string(), '')),
    // Every version has stored these, so a project without one is damaged.
    ...v.entriesFromList(['job', 'site', 'surveyor', 'notes'], v.string()),
  }),
  reportSections: v.optional(
    v.pipe(
      v.custom<Record<string, boolean>>((ticks) => !Array.isArray(ticks)),
      v.record(v.string(), v.boolean()),
    ),
    {},
  ),
  unit: v.picklist(LENGTH_UNITS),
  axisOrder: v.picklist(['xy', 'eastFirst', 'northFirst']),
  surveys: v.tupleWithRest([Survey], EarlierSurvey),
  grouping: Grouping,
  objects: v.pipe(v.array(StoredObject), v.nonEmpty()),
  shared: v.object({
    setOuts: v.array(SetOut),
    fitOptions: v.array(FitOptions),
    designs: v.array(Design),
    axes: v.array(Stations),
  }),
  schedule: orNull(Schedule),
  levelList: orNull(LevelList),
  staking: v.optional(Staking),
  result: v.nullable(
    v.object({ computedAt: v.string(), inputHash: v.string(), radius: v.nullable(Finite), isPlainFit: Flag }),
  ),
});

/** The pieces that are written one by one, each without the pieces inside it. */
export const PIECES = {
  head: v.omit(Stored, ['surveys', 'grouping', 'objects', 'shared', 'schedule', 'staking']),
  survey: v.omit(Survey, ['points']),
  earlierSurvey: v.omit(EarlierSurvey, ['points', 'objects']),
  grouping: v.omit(Grouping, ['formerRings', 'formerObjects']),
  object: v.omit(StoredObject, ['fitOptions', 'design', 'rings', 'shell']),
  ring: v.omit(StoredRing, ['setOut']),
  shell: v.omit(Shell, ['setOut']),
  setOut: SetOut,
  fitOptions: FitOptions,
  design: v.omit(Design, ['axis']),
  axis: Stations,
  pointIds: PointIds,
  schedule: Schedule,
  staking: Staking,
};
