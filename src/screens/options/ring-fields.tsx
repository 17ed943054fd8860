import type { ReactElement } from 'react';
import type { Subject } from '../../analysis/subject';
import type { Format } from '../../presentation/format';
import { DESIGN } from '../../presentation/words/options';
import { EACH_RING } from '../../presentation/words/trades';
import { editRings } from '../../project/edit-objects';
import type { Ring } from '../../project/objects';
import { updateProject } from '../../state/project-actions';
import { Disclosure } from '../../ui/disclosure';
import { offers } from './design-files';
import { DesignValue } from './small-field';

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
