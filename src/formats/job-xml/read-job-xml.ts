import { decode } from 'saxen';
import { mapInSteps, type Steps } from '../../math/steps';
import { parseField } from '../reading/parse-number';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords } from '../reading/records';
import { checkDepth, parseXml } from '../xml/read-elements';

/** As in JOBFile, Reductions, Point, Grid, North. */
const POINT_DEPTH = 3;
const FIELD_DEPTH = 4;
const COORDINATE_DEPTH = 5;

interface JobPoint extends Record<'name' | 'code' | 'north' | 'east' | 'height', string> {
  readonly line: number;
  readonly isReduced: boolean;
  isDeleted: boolean;
}

/** Null if the XML is damaged. It builds no tree, as a job has dozens of elements for each point. */
function* pointsIn(text: string): Steps<JobPoint[] | null> {
  const points: JobPoint[] = [];
  const isWhole = yield* parseXml(text, (parser, lines) => {
    let point: JobPoint | null = null;
    let depth = 0;
    let isInGrid = false;
    let content = '';
    parser.on('openTag', (name) => {
      content = '';
      if (++depth > COORDINATE_DEPTH) checkDepth(depth);
      else if (depth === FIELD_DEPTH)
        isInGrid = (name === 'Grid' || name === 'ComputedGrid') && !point?.north;
      else if (depth === POINT_DEPTH && (name === 'Point' || name === 'PointRecord')) {
        const line = lines.lineOfNext(name);
        point = {
          line,
          isReduced: name === 'Point',
          isDeleted: false,
          name: '',
          code: '',
          north: '',
          east: '',
          height: '',
        };
        points.push(point);
      }
    });
    parser.on('text', (more) => (content += more));
    parser.on('cdata', (more) => (content += more.replaceAll('&', '&amp;')));
    parser.on('closeTag', (name) => {
      const closed = depth--;
      const value = content;
      content = '';
      if (!point) return;
      if (closed === POINT_DEPTH) point = null;
      else if (closed === FIELD_DEPTH) {
        if (name === 'Name') point.name = decode(value).trim();
        else if (name === 'Code') point.code = decode(value).trim();
        else if (name === 'Deleted') point.isDeleted = /true|1/i.test(value);
      } else if (closed === COORDINATE_DEPTH && isInGrid) {
        if (name === 'North') point.north = value.trim();
        else if (name === 'East') point.east = value.trim();
        else if (name === 'Elevation') point.height = value.trim();
      }
    });
  });
  return isWhole ? points : null;
}

const valueOf = (field: string): number | null => (field === '' ? null : parseField(field));

/** Trimble JobXML: the reduced points, or else those of the field book. It is in metres, whatever the job displays. */
export function* readJobXml(text: string, options: ReadOptions): Steps<Reading> {
  const all = yield* pointsIn(text);
  if (!all) return refuse('brokenXml');
  const hasReductions = all.some(({ isReduced }) => isReduced);
  const points = all.filter(({ isReduced, isDeleted }) => isReduced === hasReductions && !isDeleted);
  if (points.length === 0) return refuse('noPoints');
  const result = yield* readRecords(options, (pass) => {
    pass.fileUnit.adopt('m');
    return mapInSteps(points, ({ line, name, code, north, east, height }) =>
      pass.add(line, `${name} ${north} ${east} ${height}`, {
        label: name,
        east: valueOf(east),
        north: valueOf(north),
        height: valueOf(height),
        code,
      }),
    );
  });
  return result.finish('jobXml');
}
