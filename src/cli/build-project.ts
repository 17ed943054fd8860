import path from 'node:path';
import type { PointsRead } from '../formats/reading/reading';
import { fromColumns } from '../project/axis-order';
import { compute } from '../analysis/compute';
import { findPoints, keepOnly, setIncluded } from '../project/edit-points';
import {
  createProject,
  DEFAULT_FIT_OPTIONS,
  DEFAULT_SET_OUT,
  type Project,
  type SetOutOptions,
  type SurveyPoint,
} from '../project/project';
import { DEFAULT_SETTINGS, type Settings } from '../project/settings';
import { Failure } from './failure';
import type { Options } from './options';
import { readAxisFile } from './read-input';

/** The defaults, with each value that was given in its place. */
const overriding = <Values extends object>(defaults: Values, given: Partial<Values>): Values => ({
  ...defaults,
  ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)),
});

export const settingsOf = ({
  decimals,
  residualUnit,
  angleUnit,
  paper,
  threshold,
  separator,
  ids,
}: Options): Settings =>
  overriding(DEFAULT_SETTINGS, {
    decimals,
    residualUnit,
    angleUnit,
    paper,
    thresholdFactor: threshold,
    exportSeparator: separator,
    exportIds: ids,
  });

function idsLabelled(points: readonly SurveyPoint[], label: string): number[] {
  const ids = points.filter((point) => point.label === label).map(({ id }) => id);
  if (ids.length === 0) throw new Failure('unknownId', `No point has the ID ${label}.`, 2);
  return ids;
}

function setOutOf(points: readonly SurveyPoint[], options: Options): SetOutOptions {
  const { offset, radius2, parts, start, startFrom, clockwise, straddle, prefix, firstNumber } = options;
  const from =
    startFrom === undefined || startFrom === 'north'
      ? startFrom
      : { pointId: idsLabelled(points, startFrom)[0] };
  return overriding(DEFAULT_SET_OUT, {
    offset,
    radius: radius2,
    parts,
    startAngleDeg: start,
    startFrom: from,
    clockwise,
    straddle,
    prefix,
    firstNumber,
  });
}

export function projectOf(file: string, { points, unit, axisOrder }: PointsRead, options: Options): Project {
  const empty = createProject(
    '',
    file === '-' ? 'Standard input' : path.parse(file).name,
    new Date().toISOString(),
  );
  return {
    ...empty,
    points,
    text: null,
    unit: options.unit ?? unit ?? empty.unit,
    axisOrder: axisOrder ?? (options.northFirst ? 'northFirst' : 'xy'),
  };
}

export async function computeProject(read: Project, options: Options): Promise<Project> {
  const {
    method,
    plane,
    accuracy,
    normalOffset,
    job,
    site,
    surveyor,
    date,
    notes,
    radialTolerance,
    planeTolerance,
    leanTolerance,
    axisTolerance,
  } = options;
  const setOut = setOutOf(read.points, options);
  const axis = options.designAxis === undefined ? undefined : await readAxisFile(options.designAxis, read);
  const chosen = options.only === undefined ? read : keepOnly(read, findPoints(read.points, options.only));
  const excluded = (options.exclude ?? []).flatMap((label) => idsLabelled(read.points, label));
  const project = compute(
    {
      ...setIncluded(chosen, excluded, false),
      details: overriding(read.details, { job, site, surveyor, date, notes }),
      fitOptions: overriding(DEFAULT_FIT_OPTIONS, {
        method,
        plane,
        accuracy,
        normalOffset,
        heldRadius: options.radius,
        radialOffset: options.targetOffset,
      }),
      split: overriding(read.split, { rule: options.rings }),
      design: overriding(read.design, {
        radius: options.designRadius,
        radialTolerance,
        planeTolerance,
        leanTolerance,
        axisTolerance,
        axis,
      }),
      cylinderSetOut: options.cylinder ? setOut : null,
    },
    read.createdAt,
  );
  if (options.designCenter && project.rings.length > 1)
    throw new Failure('severalRings', '--design-center is for a file of one ring.', 2);
  const designCenter = options.designCenter ? fromColumns(options.designCenter, project.axisOrder) : null;
  return {
    ...project,
    rings: project.rings.map((ring) => ({ ...ring, setOut, designCenter, flipped: !!options.flip })),
  };
}
