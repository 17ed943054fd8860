import { decode } from 'saxen';
import { mapInSteps, type Steps } from '../../math/steps';
import { parseField } from '../reading/parse-number';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords } from '../reading/records';
import { checkDepth, parseXml, withEmptied } from '../xml/parse-xml';

/** As in JOBFile, Reductions, Point, Grid, North. */
const POINT_DEPTH = 3;
const FIELD_DEPTH = 4;
const COORDINATE_DEPTH = 5;

interface JobPoint extends Record<'label' | 'code' | 'north' | 'east' | 'height', string> {
  readonly line: number;
}

/** Null if the XML is damaged. It builds no tree, as a job has dozens of elements for each point. */
function* pointsIn(xml: string, element: 'Point' | 'PointRecord'): Steps<JobPoint[] | null> {
  const points: JobPoint[] = [];
  let point: JobPoint | null = null;
  let depth = 0;
  let isInGrid = false;
  let content = '';
  const isWhole = yield* parseXml(xml, (lines) => ({
    open(name) {
      content = '';
      if (++depth > COORDINATE_DEPTH) checkDepth(depth);
      else if (depth === FIELD_DEPTH)
        isInGrid = (name === 'Grid' || name === 'ComputedGrid') && !point?.north;
      else if (depth === POINT_DEPTH && name === element) {
        const line = lines.lineOfNext(name);
        point = { label: '', code: '', north: '', east: '', height: '', line };
      }
    },
    text(more) {
      content += more;
    },
    close(name) {
      const closed = depth--;
      if (!point) return;
      if (closed === COORDINATE_DEPTH && isInGrid) {
        if (name === 'North') point.north = content.trim();
        else if (name === 'East') point.east = content.trim();
        else if (name === 'Elevation') point.height = content.trim();
      } else if (closed === FIELD_DEPTH) {
        if (name === 'Name') point.label = decode(content).trim();
        else if (name === 'Code') point.code = decode(content).trim();
        else if (name === 'Deleted' && /true|1/i.test(content)) point = null;
      } else if (closed === POINT_DEPTH) {
        points.push(point);
        point = null;
      }
    },
  }));
  return isWhole ? points : null;
}

const valueOf = (field: string): number | null => (field === '' ? null : parseField(field));

/** Trimble JobXML: the reduced points, or else those of the field book. It is in metres, whatever the job displays. */
export function* readJobXml(text: string, options: ReadOptions): Steps<Reading> {
  const reduced = text.includes('</Reductions')
    ? yield* pointsIn(yield* withEmptied('FieldBook', text), 'Point')
    : [];
  const points = reduced?.length === 0 ? yield* pointsIn(text, 'PointRecord') : reduced;
  if (!points) return refuse('brokenXml');
  if (points.length === 0) return refuse('noPoints');
  const result = yield* readRecords(options, (pass) => {
    pass.fileUnit.adopt('m');
    return mapInSteps(points, ({ line, label, code, north, east, height }) =>
      pass.add(line, `${label} ${north} ${east} ${height}`, {
        label,
        east: valueOf(east),
        north: valueOf(north),
        height: valueOf(height),
        code,
      }),
    );
  });
  return result.finish('jobXml');
}
