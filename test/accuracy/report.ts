// Prints the figures of docs/method.md: npm run accuracy [trials]
import { distance } from '../../src/math/vector';
import { hasReferenceData } from '../reference-data';
import { STRUCTURE_FIGURES } from '../structure-figures';
import { fitPoints } from '../simulate';
import { percentage, realRingFigures, SIMULATED_FIGURES } from './figures';
import { nistCircles, tunnelRings } from './published';

const trials = Number(process.argv[2] ?? 5000);
const worstError = (sets, options) =>
  Math.max(
    ...sets.map(({ points, center, radius }) => {
      const { fit } = fitPoints(points, options);
      return Math.max(distance(fit.center, center), Math.abs(fit.radius - radius));
    }),
  );

console.log('| Simulated | Target, % | Measured, % |\n|---|---|---|');
for (const figure of [...SIMULATED_FIGURES, ...STRUCTURE_FIGURES]) {
  const measured = percentage(figure, trials);
  const missed = measured < figure.least || measured > figure.most;
  console.log(
    `| ${figure.name} | ${figure.least} to ${figure.most} | ${measured.toFixed(2)}${missed ? ' (missed)' : ''} |`,
  );
}
if (hasReferenceData) {
  const { falseAlarms, blundersFound } = realRingFigures();
  console.log(`
| Published data | Measured |
|---|---|
| NIST circles, geometric: worst centre or radius | ${worstError(nistCircles(), { method: 'geometric' }).toExponential(1)} |
| 108 tunnel rings: worst centre or radius | ${(1000 * worstError(tunnelRings(), {})).toFixed(2)} mm |
| Tunnel rings with a suspect | ${falseAlarms.toFixed(1)}% |
| A 0.2 m radial blunder on each tunnel point in turn is found | ${blundersFound.toFixed(1)}% |`);
}
