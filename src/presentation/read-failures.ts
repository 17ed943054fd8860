import type { ReadFailure } from '../formats/reading/reading';

const EXPORT_POINTS = 'Export the points as a coordinate list (CSV or TXT) and load that.';
const EXPORT_STATIONS = 'Export the axis as a table of chainage, east, north and height.';
const REDUCE_FIRST =
  'Its angles and distances are not reduced here. Export coordinates from the instrument or office software, as CSV or TXT, and load those.';

export const READ_FAILURES: Record<ReadFailure, readonly [title: string, detail: string]> = {
  tooLarge: ['This file is larger than 5 MB', 'Export only the points on the structure, or thin the scan.'],
  scanTooLarge: [
    'This file is larger than 2 GB',
    'Crop the scan to the structure, or thin it, and export it again.',
  ],
  damaged: ['This file is damaged or cut short', 'Export or copy it again.'],
  binary: ['This is a binary file, not text', `${EXPORT_POINTS} If it is text, save it again as UTF-8.`],
  workbook: [
    'This workbook is not XLSX, or has a password',
    'Save it as XLSX or CSV without one, or copy its cells and paste them.',
  ],
  workbookTooLarge: [
    'This workbook is too large once unpacked',
    'Copy the points into a new workbook, or save their sheet as CSV.',
  ],
  noSuchPart: ['The file has no sheet, layer, alignment or profile of that name', 'Choose one of those.'],
  noPoints: ['This file holds no points', EXPORT_POINTS],
  archive: ['This is a compressed archive or document', `Unpack it first. ${EXPORT_POINTS}`],
  pdf: ['This is a PDF document', EXPORT_POINTS],
  image: ['This is a picture', EXPORT_POINTS],
  pointCloud: [
    'This point cloud is E57, LAZ, PTX or another kind that is not read',
    'Export it as LAS, PLY, PTS or XYZ, and load that file.',
  ],
  mesh: ['This is an OBJ, OFF or STL mesh', 'Export its vertices as PLY or XYZ.'],
  drawing: ['This is a DWG or binary DXF drawing', 'Save it as DXF in text (ASCII) form.'],
  richText: [
    'This is a rich text (RTF) document',
    'Save it as plain text, or copy the lines and paste them.',
  ],
  json: ['This is a JSON file, not a point list', 'If it is a project file, open it from the project list.'],
  otherXml: [
    'This XML or HTML file is neither LandXML nor JobXML',
    'Export the points as one of those, or as CSV or TXT.',
  ],
  brokenXml: ['This XML file is damaged or cut short', 'Export or copy it again.'],
  nikonRaw: ['This is a Nikon raw file', REDUCE_FIRST],
  topconGts7: ['This is a Topcon GTS-7 raw file', REDUCE_FIRST],
  leicaIdx: ['This is a Leica IDX file', 'Export the job as GSI, LandXML or CSV instead.'],
  zeissM5: ['This is a Zeiss or Trimble M5, R4 or R5 file', EXPORT_POINTS],
  zeissRec500: ['This is a Zeiss REC 500 file', EXPORT_POINTS],
  trimbleDc: ['This is a Trimble DC file', 'Export the job as JobXML or CSV instead.'],
  trimbleAre: ['This is a Trimble (Geodimeter) ARE or JOB file', EXPORT_POINTS],
  gsiObservations: [
    'This GSI file holds observations but no coordinates',
    'Export it again with east, north and height (words 81, 82 and 83).',
  ],
  sdrObservations: [
    'This SDR file holds no measured coordinates',
    'Export it again with coordinates (08 records) instead of observations.',
  ],
  rw5Observations: ['No shot in this RW5 file could be computed', EXPORT_POINTS],
  noPlanColumns: ['This table names no east and north', EXPORT_POINTS],
  notATable: [
    'This does not look like a table of points',
    `Its rows are not laid out alike, as in an instrument's own format. ${EXPORT_POINTS}`,
  ],
  looksLikeDegrees: [
    'These look like latitude and longitude',
    'As lengths, they would lie within millimetres of each other. Export the points in grid coordinates.',
  ],
  tableObservations: ['This table holds angles and distances, not coordinates', REDUCE_FIRST],
  geographic: ['These points are in latitude and longitude', 'Export them in grid coordinates.'],
  landXmlNoPoints: [
    'This LandXML file holds no points',
    'Export it again with its COGO points (CgPoints). An alignment is loaded as the design axis.',
  ],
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
  axisNotOneLine: [
    'This file does not hold one line to take as the axis',
    'Give one polyline on a layer of its own, or points in their order along the axis.',
  ],
  axisTooLong: ['This alignment is too long', 'Export only the part around the survey.'],
  stationEquation: [
    'This alignment has a station equation',
    'Export the part on one side of it, or a table of chainage, east, north and height.',
  ],
  alignmentElement: [
    'This alignment has a kind of element that is not read',
    `Lines, arcs, clothoids and symmetrical vertical curves are. ${EXPORT_STATIONS}`,
  ],
  alignmentBroken: [
    'An element of this alignment does not fit',
    `It lacks a value, or disagrees with its own ends or with the element before. ${EXPORT_STATIONS}`,
  ],
  alignmentNoProfile: ['This axis has no heights', 'Export it with its design profile, or as a 3D polyline.'],
  noPiles: [
    'No pile was found in this schedule',
    'Give one pile a line: name, east and north, then the cut-off level and the diameter if you have them.',
  ],
};
