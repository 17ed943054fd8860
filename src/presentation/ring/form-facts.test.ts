import { firstRing, formatOf } from '../../../test/results';
import { asText, projectFromText } from '../../../test/simulate';
import { DEGREE } from '../../math/vector';
import { ringPlots } from '../plots/ring-plots';
import { formFacts } from './form-facts';

it('gives the oval of an upright ring as its plot shows it', () => {
  // Looking south, clockwise from the crown is towards the west.
  const points = Array.from({ length: 12 }, (_, k) => {
    const radius = 3 + 0.01 * Math.cos(2 * (30 * k - 30) * DEGREE);
    return { x: -radius * Math.sin(30 * k * DEGREE), y: 0, z: radius * Math.cos(30 * k * DEGREE) };
  });
  const project = projectFromText(asText(points, undefined, 6));
  const result = firstRing(project);
  const format = formatOf(project);
  expect(ringPlots(result, format)[0].description).toContain('towards bearing 180.00°');
  expect(formFacts(result, format).facts.find(({ label }) => label === 'Largest diameter').note).toContain(
    '30.00° clockwise from the crown, looking towards bearing 180.00°',
  );
});
