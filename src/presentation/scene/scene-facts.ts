import type { Subject } from '../../analysis/subject';
import { present, type Fact } from '../facts';
import type { Format } from '../format';
import { objectFacts } from '../object/object-facts';
import { axisFacts, diameterFact, radiusFact, tiltFacts } from '../ring/circle-facts';
import { verdictTitle } from '../ring/verdict';
import { siteFacts } from '../site/site-facts';

/** The few figures above the 3D view. */
export function sceneFacts(subject: Subject, format: Format): Fact[] {
  const { ring, object } = subject;
  if (!ring) return (object ? objectFacts(object, format) : siteFacts(subject, format)).slice(0, 2);
  if (!ring.ok) return [];
  const { fit } = ring;
  const ofCircle = (): Fact[] => [
    ...(fit.isOnEdge ? axisFacts(fit.normal, format) : []),
    ...tiltFacts(fit, format),
  ];
  return present([
    ...(fit.shape === 'circle' ? ofCircle() : [radiusFact(ring, format), diameterFact(fit, format)]),
    fit.verdict !== 'good' && { label: 'Verdict', value: verdictTitle(fit.verdict, fit.shape) },
  ]);
}
