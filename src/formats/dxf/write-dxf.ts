import { fittedOnly, setAsideIn } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import type { Steps } from '../../math/steps';
import { along } from '../../math/vector';
import { present } from '../../presentation/facts';
import type { Format } from '../../presentation/format';
import { wireframeOf } from '../../presentation/scene/wireframe';
import { placementLabel } from '../../presentation/site/site-facts';
import { includedOf } from '../../project/edit-points';
import { pointsToSetOut } from '../writing/points-to-set-out';
import type { Layer } from './drawing';

const TEXT_HEIGHT_IN_RADII = 0.03;
/** A site is looked at from further off. */
const SITE_TEXT_HEIGHT_IN_RADII = 0.2;
const EXAGGERATION = 20;

function scheduleLayers({ objects, schedule }: Subject, format: Format): Layer[] {
  if (!schedule) return [];
  const placed = objects.flatMap(({ placement, outline }) =>
    placement && outline
      ? [{ x: placement.pile.x, y: placement.pile.y, z: outline.center.z, placement }]
      : [],
  );
  const tips = placed.map(({ placement, ...place }) => ({
    ...along(place, { x: placement.dx, y: placement.dy, z: 0 }, EXAGGERATION),
    label: placementLabel(placement, format),
  }));
  const missing = schedule.notSurveyed.map(({ name, x, y, cutOff }) => ({
    x,
    y,
    z: cutOff ?? 0,
    label: name,
  }));
  return [
    { name: 'SCHEDULE', colour: 4, points: placed },
    {
      name: `DEVIATIONS_X${EXAGGERATION}`,
      colour: 6,
      paths: placed.map((place, i) => [place, tips[i]]),
      labels: tips,
    },
    { name: 'NOT_SURVEYED', colour: 8, points: missing, labels: missing },
  ];
}

function stakingLayers(subject: Subject): Layer[] {
  const design = subject.designCircle?.setOut.base;
  const shots = subject.staked.flatMap(({ checks }) => checks.map(({ shot }) => shot));
  return present<Layer>([
    design && { name: 'DESIGN_CIRCLE', colour: 4, circles: [design], points: [design.center] },
    shots.length > 0 && { name: 'CHECK_SHOTS', colour: 3, points: shots, labels: shots },
  ]);
}

export function writeDxf(subject: Subject, format: Format): Steps<string> {
  const { project, ring, rings, shells, loose, designCircle } = subject;
  const { circles, centers, axes, designAxes } = wireframeOf(subject, 2);
  const aside = [...setAsideIn(rings), ...includedOf(loose)];
  const isAside = new Set(aside);
  const measured = [...rings.flatMap(({ points }) => points), ...loose];
  const used = measured.filter((point) => point.included && !isAside.has(point));
  const excluded = measured.filter(({ included }) => !included);
  const seconds = [...fittedOnly([...rings, ...shells]), ...present([designCircle])].flatMap(({ setOut }) =>
    setOut.points.length > 0 ? setOut.circle : [],
  );
  const division = [
    ...pointsToSetOut(subject, 'table'),
    ...fittedOnly(shells).flatMap(({ setOut }) => setOut.points),
  ];
  const lone = ring?.ok && ring.fit.shape === 'circle' ? ring.fit : null;
  const layers: Layer[] = [
    { name: 'FITTED_CIRCLES', colour: 5, circles },
    { name: 'SETOUT_CIRCLES', colour: 6, circles: seconds, points: seconds.map(({ center }) => center) },
    { name: 'CENTRES', colour: 5, points: centers, labels: centers },
    { name: 'MEASURED', colour: 7, points: used },
    { name: 'MEASURED_LABELS', colour: 8, labels: used },
    { name: 'EXCLUDED', colour: 1, points: excluded, labels: excluded },
    { name: 'SET_ASIDE', colour: 9, points: aside, labels: aside },
    { name: 'SETOUT_POINTS', colour: 6, points: division },
    { name: 'SETOUT_LABELS', colour: 6, labels: division },
    {
      name: 'AXIS',
      colour: 3,
      paths: lone ? [[lone.center, along(lone.center, lone.normal, lone.radius)], ...axes] : axes,
    },
    { name: 'DESIGN_AXIS', colour: 4, paths: designAxes },
    ...scheduleLayers(subject, format),
    ...stakingLayers(subject),
  ];
  const firsts = designCircle ? [designCircle.setOut.base] : circles;
  const share = (subject.object ?? designCircle) ? TEXT_HEIGHT_IN_RADII : SITE_TEXT_HEIGHT_IN_RADII;
  // Loaded at first use, since the library would slow every start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { drawing } = require('./drawing') as typeof import('./drawing');
  return drawing(
    layers,
    project.unit,
    firsts.length > 0 ? share * Math.min(...firsts.map(({ radius }) => radius)) : 1,
    [...firsts, ...seconds],
  );
}
