import type { ReactElement } from 'react';
import type { FittedRing } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { nextCourse } from '../../analysis/tank-wall/courses';
import type { Format } from '../../presentation/format';
import { DESIGN } from '../../presentation/words/options';
import { COURSES, EACH_RING } from '../../presentation/words/trades';
import { editRings } from '../../project/edit-objects';
import { MAX_COURSES, type Course, type Ring } from '../../project/objects';
import { updateProject } from '../../state/project-actions';
import { Disclosure } from '../../ui/disclosure';
import { NumberField } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { offers } from './design-files';
import { DesignValue, SmallField } from './value-fields';

export const changeRing = ({ id }: Ring, change: Partial<Ring>): void =>
  updateProject((project) => editRings(project, id, () => change), 'soon');

/** A design radius for each of an object's rings, folded into one row. */
export function ownRadii(subject: Subject, format: Format): ReactElement | null {
  const object = subject.object?.object;
  if (!object || subject.ring || !offers(subject, 'ownRadii')) return null;
  return (
    <Disclosure {...EACH_RING.folded('design radius', object, ({ designRadius }) => designRadius)}>
      {object.rings.map((ring) => (
        <DesignValue
          key={ring.id}
          label={EACH_RING.label(object, ring)}
          unit={format.unit}
          placeholder={object.design.radius === null ? DESIGN.none : format.number(object.design.radius)}
          value={ring.designRadius}
          onChange={(designRadius) => changeRing(ring, { designRadius })}
        />
      ))}
    </Disclosure>
  );
}

/** An empty field shows the object's tolerance, which then holds. */
const standIn = (tolerance: number | null, format: Format): { placeholder?: string } =>
  tolerance === null ? {} : { placeholder: format.smallNumber(tolerance) };

function coursesByHeight(result: FittedRing, format: Format): ReactElement {
  const { ring, object } = result;
  const courses = ring.courses ?? [];
  const set = (all: readonly Course[]): void => changeRing(ring, { courses: all.length > 0 ? all : null });
  const change = (place: number, values: Partial<Course>): void =>
    set(courses.map((course, k) => (k === place ? { ...course, ...values } : course)));
  return (
    <Disclosure label={COURSES.label} summary={COURSES.summary(courses.length)}>
      {courses.flatMap(({ top, tolerance }, k) => [
        <NumberField
          key={`top ${k}`}
          signed
          {...COURSES.top(k, format)}
          value={top}
          onChange={(value: number) => change(k, { top: value })}
        />,
        <SmallField
          key={`tolerance ${k}`}
          label={COURSES.tolerance(k)}
          {...standIn(object.design.radialTolerance, format)}
          format={format}
          value={tolerance}
          onChange={(value) => change(k, { tolerance: value })}
        />,
      ])}
      {courses.length < MAX_COURSES && (
        <Row tone="tint" label={COURSES.add} onPress={() => set([...courses, nextCourse(result)])} />
      )}
      {courses.length > 0 && (
        <Row tone="danger" label={COURSES.remove} onPress={() => set(courses.slice(0, -1))} />
      )}
    </Disclosure>
  );
}

/** A tolerance for each course: of rings, or between heights on a wall that was shot anywhere. */
export function courseFields({ wall, rings, object }: Subject, format: Format): ReactElement | null {
  if (wall?.rings.length === 1 && wall.rings[0].ring.radialTolerance === null)
    return coursesByHeight(wall.rings[0], format);
  if (!object || (!wall && rings.every(({ ring }) => ring.radialTolerance === null))) return null;
  const whole = object.object;
  return (
    <Disclosure {...EACH_RING.folded('radial tolerance', whole, ({ radialTolerance }) => radialTolerance)}>
      {whole.rings.map((ring) => (
        <SmallField
          key={ring.id}
          label={`${EACH_RING.label(whole, ring)}, ±`}
          {...standIn(whole.design.radialTolerance, format)}
          format={format}
          value={ring.radialTolerance}
          onChange={(radialTolerance) => changeRing(ring, { radialTolerance })}
        />
      ))}
    </Disclosure>
  );
}
