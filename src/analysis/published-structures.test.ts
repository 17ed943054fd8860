import { nistCircles, nistSet, publishedRows, tunnelRings } from '../../test/accuracy/published';
import { shuffled } from '../../test/finding/find';
import { describeWithReferenceData, referenceText } from '../../test/reference-data';
import { firstObject, ringResults, ringSizes } from '../../test/results';
import { asText, projectFromText } from '../../test/simulate';
import { readDesignAxis } from '../formats/reading/read-design-axis';
import { cross, distance, dot, length, subtract, UP } from '../math/vector';

describeWithReferenceData('published structures', () => {
  it('finds five rings in the chimney, and its lean', () => {
    const project = projectFromText(referenceText('rings/chimney.csv'));
    expect(project.objects.map(({ rings }) => rings.length)).toEqual([5]);
    expect(Math.abs(firstObject(project).lean.shift - 0.127)).toBeLessThan(0.002);
    expect(Math.abs(firstObject(project).lean.bearingDeg - 92.5)).toBeLessThan(1);
    expect(ringResults(project).map(({ fit }) => fit.normal)).toEqual(Array(5).fill(UP));
  });

  it.each(['two', 'three'])('fits the tanks of %s.txt alike in any order of the rows', (name) => {
    const rows = referenceText(`tanks/${name}.txt`).trim().split('\n');
    const fitsOf = (lines) =>
      ringResults(projectFromText(lines.join('\n')))
        .map(({ fit }) => `${fit.radius.toFixed(6)} ${fit.verdict} ${fit.setAside.length}`)
        .sort();
    for (let seed = 1; seed <= 5; seed++) expect(fitsOf(shuffled(rows, seed))).toEqual(fitsOf(rows));
  });

  it('gives the published centres, chainages and deviations of 108 tunnel rings within 1.5 mm', () => {
    const { stations } = readDesignAxis(Buffer.from(referenceText('rings/tunnel-design-axis.csv')));
    const project = projectFromText(referenceText('rings/tunnel-points.csv'), { design: { axis: stations } });
    expect(project.objects.map(({ rings }) => rings.length)).toEqual([108]);
    tunnelRings().forEach((published, i) => {
      const result = ringResults(project)[i];
      const { axis } = result.design;
      const errors = [
        distance(result.fit.center, published.center),
        ...['chainage', 'horizontal', 'vertical'].map((key) => Math.abs(axis[key] - published[key])),
      ];
      expect(Math.max(...errors)).toBeLessThan(0.0015);
      expect(dot(result.fit.normal, ringResults(project)[Math.max(0, i - 1)].fit.normal)).toBeGreaterThan(
        0.9,
      );
    });
  });

  it('gives the published radii of the prism rings within 0.5 mm', () => {
    const rings = ringResults(projectFromText(referenceText('rings/prism-points.csv')));
    expect(rings).toHaveLength(46);
    publishedRows('prism-published').forEach((row, i) =>
      expect(Math.abs(rings[i].fit.radius - row[7])).toBeLessThan(0.0005),
    );
  });

  it('splits no NIST set and no single real ring', () => {
    const chimney = referenceText('rings/chimney.csv').split('\n');
    const sections = [...'12345'].map((digit) => chimney.filter((line) => line.startsWith(digit)).join('\n'));
    for (const text of [
      ...sections,
      ...[...nistCircles(), ...tunnelRings()].map(({ points }) => asText(points, (i) => i + 1, 5)),
    ])
      expect(ringSizes(projectFromText(text))).toHaveLength(1);
  });

  it("agrees with NIST's cyl4 within 1e-8", () => {
    const { points, center, normal, radius } = nistSet('cyl4');
    const { fit } = firstObject(projectFromText(asText(points, undefined, 12), { shape: 'cylinder' })).shell;
    for (const error of [
      Math.abs(fit.radius - radius),
      length(cross(fit.normal, normal)),
      length(cross(subtract(center, fit.center), fit.normal)),
    ])
      expect(error).toBeLessThan(1e-8);
  });
});
