import { tanks, tunnelRings } from '../../../test/accuracy/published';
import { describeWithReferenceData } from '../../../test/reference-data';
import { REVISITS } from '../../../test/simulator/revisits';
import { halvesOf, measureRevisits, verdictsOfHalves } from '../../../test/two-dates';

const named = (pattern) => REVISITS.filter(({ name }) => pattern.test(name));
const meanMoved = (scenarios, jobs) =>
  scenarios.reduce((sum, scenario) => sum + measureRevisits(scenario, jobs, 1).moved, 0) / scenarios.length;

describe('simulated pairs of surveys', () => {
  it('call an unmoved ring moved 3 to 7% of the time', () => {
    const moved = meanMoved(named(/^Round ring/), 200);
    expect(moved).toBeGreaterThanOrEqual(3);
    expect(moved).toBeLessThanOrEqual(7);
  });

  it('do so no more often for an oval that is seen from another side', () => {
    expect(meanMoved(named(/from another side/), 200)).toBeLessThanOrEqual(7);
  });

  it('find a shift of five times the noise 99% of the time', () => {
    expect(meanMoved(named(/five times the noise/), 300)).toBeGreaterThanOrEqual(99);
  });

  it.each(REVISITS.map((scenario) => [scenario.name, scenario]))('%s', (_, scenario) => {
    const { moved, changed, alongAxis, otherGrid, matched } = measureRevisits(scenario, 10, 1001);
    expect(otherGrid).toBe(/another grid/.test(scenario.name) ? 100 : 0);
    expect(matched).toBeGreaterThanOrEqual(otherGrid ? 70 : 100);
    expect(Math.abs(moved + changed + alongAxis - (scenario.changed ? 100 : 0))).toBeLessThanOrEqual(20);
  });
});

describeWithReferenceData('real shots, halved into two dates', () => {
  it.each(Object.keys(halvesOf))('leave at most 2 of the 15 tanks moved or changed: %s', (way) => {
    const verdicts = verdictsOfHalves(tanks(), way);
    expect(verdicts).toHaveLength(15);
    expect(verdicts.filter((verdict) => verdict !== 'none').length).toBeLessThanOrEqual(2);
  });

  it('leave at most 7% of the tunnel rings moved', () => {
    const verdicts = verdictsOfHalves(tunnelRings(), 'odd and even shots');
    expect(verdicts.filter((verdict) => verdict === 'moved').length).toBeLessThanOrEqual(
      0.07 * verdicts.length,
    );
  });
});
