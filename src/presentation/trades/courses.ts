import type { CourseResult } from '../../analysis/tank-wall/courses';
import type { Wall } from '../../analysis/tank-wall/wall';
import { allIndexes } from '../../math/indexes';
import { maxBy } from '../../math/lists';
import { noteOf, present, type Fact } from '../facts';
import { grouped, inResidualUnit, namesOf, type Format } from '../format';
import { referenceOf } from '../ring/point-remarks';
import { bearingColumn, heightColumn, sizeColumn, smallColumn, tableOf, type Column } from '../tables/table';
import { leftOut, rowStatus, type TradeFigure } from './figure';

const TITLE = 'Roundness by course';
const WORST = 'Least round';
/** As many as fit beside a station's name on a phone. */
const COURSES_ON_A_SCREEN = 4;

function referenceNote({ rings }: Wall): string {
  if (rings.length > 1)
    return 'Each course counts from its own centre, and from the design radius or else its own. Outward is positive.';
  const [wall] = rings;
  return `Radial deviations from ${referenceOf(wall)}${wall.fit.shape === 'circle' ? ", which stands plumb, so the tank's lean is in them" : ''}. Outward is positive.`;
}

const rangeOf = ({ inward, outward }: CourseResult): number => outward - inward;

export function coursesFigure(wall: Wall, format: Format): TradeFigure {
  const { courses } = wall;
  if (courses.length === 0)
    return leftOut(
      TITLE,
      WORST,
      'The heights of the courses are not given',
      'Give the heights of the courses under Design',
    );
  const worst = maxBy(courses, rangeOf);
  const judged = courses.filter(({ mark }) => mark);
  const outside = judged.filter(({ mark }) => mark === 'outside').map(({ name }) => name);
  const facts = present<Fact>([
    {
      label: WORST,
      value: format.small(rangeOf(worst)),
      note: `Course ${worst.name}: its highest less its lowest radial deviation`,
    },
    judged.length > 0 && {
      label: 'Courses outside their tolerance',
      value: `${grouped(outside.length)} of ${grouped(judged.length)}`,
      note: noteOf(
        namesOf(outside),
        judged.length < courses.length &&
          `${grouped(courses.length - judged.length)} more without a tolerance`,
      ),
      tolerance: outside.length > 0 ? 'outside' : 'within',
    },
  ]);
  return {
    section: { title: TITLE, facts },
    plots: () => [],
    table: tableOf<CourseResult>({
      title: `Courses ${inResidualUnit(format)}, from the foot up`,
      note: referenceNote(wall),
      nameHeading: 'Course',
      items: courses,
      columns: present<Column<CourseResult>>([
        { name: 'Shots', isMain: false, print: String, value: ({ count }) => count },
        heightColumn('From', ({ from }) => from, format),
        heightColumn('To', ({ to }) => to, format),
        smallColumn('Lowest', ({ inward }) => inward, format),
        smallColumn('Highest', ({ outward }) => outward, format),
        judged.length > 0 && sizeColumn('Allowed', ({ tolerance }) => tolerance, format),
      ]),
      describe: ({ name, mark }, key) => ({ key, name, ...rowStatus(mark) }),
    }),
  };
}

export function stationsFigure(wall: Wall, format: Format): TradeFigure | null {
  const { courses, stations } = wall;
  if (courses.length === 0) return null;
  const title = `Radial deviation at each station, ${inResidualUnit(format)}`;
  return {
    section: { title, facts: [] },
    plots: () => [],
    table: tableOf<number>({
      title,
      note: 'One column a course. Blank is not shot.',
      nameHeading: 'Station',
      items: allIndexes(stations.length),
      columns: [
        bearingColumn((k) => stations[k].bearingDeg, format, false),
        ...courses.map(({ name, atStations }, place) => ({
          ...smallColumn(/^\d/.test(name) ? `C${name}` : name, (k: number) => atStations[k], format),
          isMain: place < COURSES_ON_A_SCREEN - 1 || place === courses.length - 1,
        })),
      ],
      describe: (key) => ({ key, name: stations[key].label }),
    }),
  };
}
