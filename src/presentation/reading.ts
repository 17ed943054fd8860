import type {
  Choice,
  ColumnRole,
  PointsRead,
  Question,
  ReadFailure,
  ReadNote,
} from '../formats/reading/reading';
import type { IssueReason, LineIssue } from '../project/project';
import type { Statement } from './facts';
import { countOf, grouped } from './format';

const ISSUE_REASONS: Record<Exclude<IssueReason, 'moreIssues'>, string> = {
  tooFewValues: 'Too few values. Give three coordinates, with or without an ID in front.',
  tooManyValues:
    'More values than the header has columns. Remove thousands marks, or separate the values with semicolons.',
  tooLong: 'This line is too long to be a point. Put each point on a line of its own.',
  notNumber: 'A coordinate or offset is not a number. Correct it or remove the line.',
  missingValue: 'A coordinate is missing. Fill it in or remove the line.',
  noCoordinates: 'An observation without coordinates. Export it from the instrument as a point.',
  unknownUnit: 'The unit of a coordinate is not a length. Export the point again in metres or feet.',
  duplicateId: 'An earlier point has the same ID. Both were read; rename one to tell them apart.',
};

export const issueReason = ({ reason, text }: LineIssue): string =>
  reason === 'moreIssues'
    ? `${countOf(Number(text), 'more issue')} from this line on, not listed. Correct those above to see the rest.`
    : ISSUE_REASONS[reason];

const EXPORT_POINTS = 'Export the points as a coordinate list (CSV or TXT) and load that.';
const REDUCE_FIRST =
  'Angles and distances are not reduced here. Export coordinates from the instrument or office software, as CSV or TXT, and load those.';

const FAILURES: Record<ReadFailure, readonly [title: string, detail: string]> = {
  tooLarge: ['This file is larger than 5 MB', 'Export only the points on the structure, or thin the scan.'],
  binary: ['This is a binary file, not text', `${EXPORT_POINTS} If it is text, save it again as UTF-8.`],
  workbook: ['This is a spreadsheet workbook', 'Save the sheet as CSV, or copy its cells and paste them.'],
  archive: ['This is a compressed archive or document', `Unpack it first. ${EXPORT_POINTS}`],
  pdf: ['This is a PDF document', EXPORT_POINTS],
  image: ['This is a picture', EXPORT_POINTS],
  pointCloud: ['This is a LAS, E57 or PLY point cloud', 'Export a slice of it as XYZ or PTS text.'],
  drawing: ['This is a CAD drawing', EXPORT_POINTS],
  richText: [
    'This is a rich text (RTF) document',
    'Save it as plain text, or copy the lines and paste them.',
  ],
  json: ['This is a JSON file, not a point list', 'If it is a project file, open it from the project list.'],
  otherXml: ['This XML or HTML file is not LandXML', 'Export the points as LandXML, CSV or TXT.'],
  brokenXml: ['This LandXML file is damaged or cut short', 'Export or copy it again.'],
  nikonRaw: ['This is a Nikon raw file', REDUCE_FIRST],
  topconGts7: ['This is a Topcon GTS-7 raw file', REDUCE_FIRST],
  carlsonRw5: ['This is a Carlson RW5 raw file', REDUCE_FIRST],
  trimbleAre: ['This is a Trimble (Geodimeter) ARE or JOB file', EXPORT_POINTS],
  gsiObservations: [
    'This GSI file holds observations but no coordinates',
    'Export it again with east, north and height (words 81, 82 and 83).',
  ],
  sdrObservations: [
    'This SDR file holds no measured coordinates',
    'Export it again with coordinates (08 records) instead of observations.',
  ],
  tableObservations: ['This table holds angles and distances, not coordinates', REDUCE_FIRST],
  geographic: ['These points are in latitude and longitude', 'Export them in grid coordinates.'],
  landXmlNoPoints: ['This LandXML file holds no points', 'Export it again with its COGO points (CgPoints).'],
  landXmlUnit: ['The unit of this LandXML file is not known', 'Export it again in metres or feet.'],
  badColumns: [
    'These columns do not give a point',
    'Choose one X and one Y column, or one north and one east, and use no role twice.',
  ],
  axisColumns: [
    'No chainage column was found',
    'Give one station a line: chainage, east, north and height, with or without an ID in front.',
  ],
  axisTooShort: [
    'A design axis needs at least two stations',
    'Fewer could be read. Give one station a line: chainage, east, north and height, as plain numbers.',
  ],
  axisOrder: [
    'The chainages do not match the coordinates',
    'Check that the columns are chainage, east, north and height, in one unit, with each chainage once.',
  ],
  noPiles: [
    'No pile was found in this schedule',
    'Give one pile a line: name, east and north, then the cut-off level and the diameter if you have them.',
  ],
};

export function readFailureStatement(failure: ReadFailure): Statement {
  const [title, detail] = FAILURES[failure];
  return { tone: 'danger', title, detail };
}

export const FORMAT_NAMES: Record<PointsRead['format'], string> = {
  delimited: 'Text',
  gsi: 'Leica GSI',
  sdr: 'Sokkia SDR',
  landXml: 'LandXML',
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

const QUESTIONS: Record<Question['code'], readonly [title: string, detail: string]> = {
  thousandsMark: ['Decimal mark or thousands mark?', 'A number here can be read either way.'],
  splitDecimals: ['Are some of the commas decimal marks?', 'These may be three numbers with decimal commas.'],
  fourthColumn: [
    'Is the first column an ID or a coordinate?',
    'It looks like a coordinate, and then the fourth may be intensity or a code.',
  ],
  firstColumn: [
    'Is the first column a coordinate or an ID?',
    'It counts up like point numbers, and then the points have no heights.',
  ],
  whichColumns: ['Which columns are the coordinates?', 'More than one set of columns could be.'],
  heightColumn: ['Is there a height column?', 'The header names none, but numbers follow the coordinates.'],
  offsetColumn: [
    'Is the offset column a target offset?',
    'Its values are too large for a prism, and may be distances from a centre line.',
  ],
};

export function questionStatement({ code, line, text }: Question): Statement {
  const [title, detail] = QUESTIONS[code];
  return { tone: 'caution', title, detail: `${detail} Line ${line} reads “${text}”. Choose how to read it.` };
}

export function choiceLabel({ code, options }: Choice): string {
  if (code === 'decimalComma') return 'Decimal comma (1,234 is about one)';
  if (code === 'decimalPoint') return 'Decimal point (1.234 is about one)';
  return (options.columns ?? []).map((role) => ROLE_NAMES[role]).join(', ');
}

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
