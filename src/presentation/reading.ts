import type { ColumnRole, PointsRead, ReadFailure, ReadNote, Refusal } from '../formats/reading/reading';
import type { IssueReason, LineIssue } from '../project/line-issues';
import { MAX_POINTS } from '../project/project';
import type { Statement } from './facts';
import { countOf, grouped } from './format';
import { READ_FAILURES } from './read-failures';

const ISSUE_REASONS: Record<Exclude<IssueReason, 'moreIssues'>, string> = {
  tooFewValues: 'Too few values. Give three coordinates, with or without an ID in front.',
  tooManyValues:
    'More values than the header has columns. Remove thousands marks, or separate the values with semicolons.',
  tooLong: 'This line is too long to be a point. Put each point on a line of its own.',
  notNumber: 'A coordinate or offset is not a number. Correct it or remove the line.',
  missingValue: 'A coordinate is missing. Fill it in or remove the line.',
  noCoordinates:
    'This line holds angles, distances or other values, but no grid coordinates. Export it as a point.',
  noSetup: 'This shot has no station or no orientation before it. Export its coordinates instead.',
  unknownSetting:
    'This shot follows an offset, correction or setting that is not applied here. Export its coordinates instead.',
  cutShort: 'The file ends inside this line. Copy the file again, or end the line if it is whole.',
  title: 'This line was taken as a title. If it is a point, write its coordinates with decimals.',
  totalRow: 'This row holds the sums or the means of the rows above. If it is a point, give it another ID.',
  unknownUnit: 'The unit of a coordinate is not a length. Export the point again in metres or feet.',
  duplicateId: 'An earlier point has the same ID. Both were read; rename one to tell them apart.',
};

export const issueReason = ({ reason, text }: LineIssue): string =>
  reason === 'moreIssues'
    ? `${countOf(Number(text), 'more issue')} from this line on, not listed. Correct those above to see the rest.`
    : ISSUE_REASONS[reason];

export function readFailureStatement(failure: ReadFailure): Statement {
  const [title, detail] = READ_FAILURES[failure];
  return { tone: 'danger', title, detail };
}

/** With the line at fault, or the names to choose from, where the refusal has them. */
export function refusalStatement({ failure, at, names, issues }: Refusal): Statement {
  const statement = readFailureStatement(failure);
  const shot = issues?.find(({ reason }) => reason === 'noSetup' || reason === 'unknownSetting');
  if (shot) return { ...statement, detail: `Line ${shot.line}: ${issueReason(shot)}` };
  const particulars = at
    ? `Line ${at.line} has “${at.text}”. `
    : names
      ? `It has: ${names.join(', ')}. `
      : '';
  return { ...statement, detail: particulars + statement.detail };
}

export const FORMAT_NAMES: Record<PointsRead['format'], string> = {
  delimited: 'Text',
  gsi: 'Leica GSI',
  sdr: 'Sokkia SDR',
  rw5: 'Carlson RW5',
  sima: 'SIMA',
  landXml: 'LandXML',
  jobXml: 'Trimble JobXML',
  xlsx: 'Excel workbook',
  dxf: 'DXF drawing',
  las: 'LAS scan',
  ply: 'PLY scan',
};

export const ROLE_NAMES: Record<ColumnRole, string> = {
  P: 'ID',
  X: 'X',
  Y: 'Y',
  Z: 'Height',
  N: 'North',
  E: 'East',
  D: 'Code',
  R: 'Ring',
  O: 'Target offset',
  A: 'Normal offset',
  C: 'Chainage',
  '-': 'Skip',
};

const NOTES: Record<ReadNote, readonly [title: string, detail: string]> = {
  noHeights: ['No heights: taken as level', 'Every point is at height 0. Add heights to get the tilt.'],
  targetOffsets: [
    'Target offsets were read from the file',
    'Each applies to its own point. Skip the column if the coordinates already allow for them.',
  ],
  whichFoot: [
    'The file says feet, but not which foot',
    'Check that the project is in the right one, international or US survey, before converting it.',
  ],
  mixedUnits: ['The file uses more than one unit', 'Every length was converted to the unit of the first.'],
  stations: ['Instrument stations are among the points', 'Exclude those that are not on the structure.'],
  computed: [
    'Points were computed from angles and distances',
    'The file has no coordinates for some shots. They rest on its stations, backsights and target heights.',
  ],
  directionAsAzimuth: [
    'The horizontal circle was taken as the azimuth',
    'GSI does not record the orientation. Unless the instrument was oriented, bearings are off and shots from different stations do not meet.',
  ],
  emptyShots: ['Rows of 0 0 0 were left out', 'A scanner writes them where no echo came back.'],
  chainageFromZero: [
    'Chainages count from 0 at the first point',
    'The file gives none. For your own, load a table with a chainage column.',
  ],
};

export function noteStatement(note: ReadNote): Statement {
  const [title, detail] = NOTES[note];
  return { tone: 'info', title, detail };
}

export function leftOutStatement(kept: number, leftOut: number, thinned = false): Statement {
  const title = `${countOf(leftOut, 'point')} ${leftOut === 1 ? 'was' : 'were'} left out`;
  const of = `${grouped(kept)} of ${grouped(kept + leftOut)}`;
  return thinned
    ? { tone: 'info', title, detail: `${of} points were kept, evenly through the file.` }
    : {
        tone: 'caution',
        title,
        detail: `Only the first ${of} points were read, and they may cover just one arc. Thin evenly to keep the whole shape.`,
      };
}

export const SAMPLE_QUESTION = {
  title: READ_FAILURES.tooLarge[0],
  detail: `It cannot be read whole. An even sample of ${grouped(MAX_POINTS)} points from all through it is enough for a fit.`,
  choices: [{ key: 'sample', label: 'Read an even sample' }],
} as const;

export const samplingLabel = (share: number): string => `Sampling the scan, ${Math.round(100 * share)}%`;

export const sampleStatement = (points: number): Statement => ({
  tone: 'info',
  title: 'This is an even sample',
  detail: `The file has about ${grouped(Number(points.toPrecision(2)))} points. Running numbers and line numbers are those of the sample.`,
});
