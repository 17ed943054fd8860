// Prints the figures of docs/movement.md: npm run accuracy:dates [pairs a row] [first seed]
import { tanks, tunnelRings } from './accuracy/published';
import { hasReferenceData } from './reference-data';
import { REVISITS } from './simulator/revisits';
import { halvesOf, measureRevisits, verdictsOfHalves } from './two-dates';

const jobs = Number(process.argv[2] ?? 1000);
// The tests, and the making of the rules, use lower seeds.
const firstSeed = Number(process.argv[3] ?? 200_001);

console.log(
  '| Simulated | Matched, % | Moved, % | Other change, % | Least covered, % |\n|---|---|---|---|---|',
);
for (const scenario of REVISITS) {
  const { matched, moved, changed, alongAxis, covered } = measureRevisits(scenario, jobs, firstSeed);
  const least = Math.min(...Object.values(covered).filter((percent) => percent >= 0));
  const cells = [matched, moved, changed + alongAxis, least].map((value) =>
    isFinite(value) ? value.toFixed(1) : '',
  );
  console.log(`| ${[scenario.name, ...cells].join(' | ')} |`);
}

const tally = (verdicts) =>
  [...new Set(verdicts)]
    .map((name) => `${verdicts.filter((each) => each === name).length} ${name}`)
    .join(', ');
if (hasReferenceData) {
  for (const way of Object.keys(halvesOf))
    console.log(`Real tanks, ${way}: ${tally(verdictsOfHalves(tanks(), way))}`);
  console.log(
    `Real tunnel rings, odd and even shots: ${tally(verdictsOfHalves(tunnelRings(), 'odd and even shots'))}`,
  );
} else console.log('Skipped the real tanks and rings: no reference data.');
