import { orient } from '../fitting/basis';
import { pointOnCircle } from '../math/circle';
import { gaussian, seededRandom } from '../math/random';
import { along, DEGREE, normalize, UP, type Vec } from '../math/vector';
import { changeDesign, changeSetOut, chooseKind } from '../project/edit-objects';
import { changeSurvey } from '../project/edit-points';
import type { Design } from '../project/objects';
import { FRESH_POINT, type Project, type SurveyPoint } from '../project/project';

export interface Example {
  readonly name: string;
  readonly description: string;
  /** Fills an empty project with seeded, simulated shots. */
  readonly fill: (empty: Project) => Project;
}

interface SimulatedRing {
  readonly center: Vec;
  readonly radius: number;
  readonly normal?: Vec;
  readonly count: number;
  readonly sigma: number;
  readonly label: (shot: number) => string;
  readonly code: string;
  /** What is added to the radius and along the normal at an angle in radians. */
  readonly form?: (angle: number, shot: number) => readonly [number, number];
}

function shoot(seed: number, decimals: number, rings: readonly SimulatedRing[]): SurveyPoint[] {
  const random = seededRandom(seed);
  const shots = rings.flatMap(({ center, radius, normal = UP, count, sigma, label, code, form }) =>
    Array.from({ length: count }, (_, shot) => {
      const angleDeg = (360 * shot) / count + 2 * gaussian(random);
      const [outward, lift] = form?.(angleDeg * DEGREE, shot + 1) ?? [0, 0];
      const { x, y, z } = along(
        pointOnCircle({ ...orient(normal, null), center, radius: radius + outward }, angleDeg),
        normal,
        lift,
      );
      const measured = (value: number): number =>
        Number((value + sigma * gaussian(random)).toFixed(decimals));
      return { label: label(shot + 1), code, x: measured(x), y: measured(y), z: measured(z) };
    }),
  );
  return shots.map((shot, id) => ({ ...FRESH_POINT, ...shot, id, sourceLine: id + 1 }));
}

const job = (empty: Project, points: SurveyPoint[], design: Partial<Design>): Project => ({
  ...changeDesign(changeSurvey(empty, { points }), null, design),
  axisOrder: 'eastFirst',
  details: { ...empty.details, notes: 'Simulated data, for trying the app.' },
});

const TUNNEL_CURVE = 350;
const TUNNEL_START = 1200;

function tunnelAxisAt(chainage: number): { position: Vec; forward: Vec } {
  const run = chainage - TUNNEL_START;
  const [start, bearing] = [40 * DEGREE, 40 * DEGREE + run / TUNNEL_CURVE];
  const position = {
    x: 431200 + TUNNEL_CURVE * (Math.cos(start) - Math.cos(bearing)),
    y: 5412800 + TUNNEL_CURVE * (Math.sin(bearing) - Math.sin(start)),
    z: -18 - 0.012 * run,
  };
  return { position, forward: normalize({ x: Math.sin(bearing), y: Math.cos(bearing), z: -0.012 }) };
}

function tunnelRing(index: number): SimulatedRing {
  const { position, forward } = tunnelAxisAt(TUNNEL_START + 5 + 1.5 * index);
  const right = { x: forward.y, y: -forward.x, z: 0 };
  const center = along(along(position, right, 0.035 * Math.sin(index / 4)), UP, -0.0012 * index);
  return {
    center,
    normal: forward,
    radius: 2.9,
    count: 10,
    sigma: 0.002,
    code: 'LINING',
    label: (shot) => `R${101 + index}-${shot}`,
    form: (angle) => [-0.004 * Math.cos(2 * angle), 0],
  };
}

export const EXAMPLES: readonly Example[] = [
  {
    name: 'Simulated tank',
    description: 'A bottom edge of 12 shots, one of them bad',
    fill: (empty: Project): Project => {
      const form: SimulatedRing['form'] = (angle, shot) => [
        0.002 * Math.cos(2 * angle - 1) + (shot === 7 ? 0.085 : 0),
        0.018 * Math.cos(angle - 2) + 0.002 * Math.sin(2 * angle),
      ];
      const ring = {
        center: { x: 500120, y: 6000340, z: 42.15 },
        radius: 10,
        count: 12,
        sigma: 0.0015,
        code: 'SHELL',
        label: (shot: number) => `T${shot}`,
        form,
      };
      return chooseKind(
        job(empty, shoot(3, 3, [ring]), { radius: 10, radialTolerance: 0.019 }),
        null,
        'tank',
      );
    },
  },
  {
    name: 'Simulated chimney',
    description: 'Five sections of a tapering, leaning stack',
    fill: (empty: Project): Project => {
      const sections = [1.5, 12, 24, 36, 48].map((height, level) => ({
        center: {
          x: 2450 + 0.00003 * height ** 2 + 0.0004 * height,
          y: 1830 - 0.0009 * height,
          z: 120 + height,
        },
        radius: 3.2 - 0.022 * height,
        count: 10,
        sigma: 0.003,
        code: 'WALL',
        label: (shot: number) => `${level + 1}.${shot}`,
        form: (angle: number) => [0, 0.03 * Math.sin(3 * angle + level)] as const,
      }));
      return job(empty, shoot(4, 3, sections), { leanTolerance: 2.5 });
    },
  },
  {
    name: 'Simulated tunnel',
    description: '24 lining rings against a curved design axis',
    fill: (empty: Project): Project => {
      const axis = Array.from({ length: 51 }, (_, k) => ({
        chainage: TUNNEL_START + k,
        ...tunnelAxisAt(TUNNEL_START + k).position,
      }));
      return job(
        empty,
        shoot(
          5,
          4,
          Array.from({ length: 24 }, (_, index) => tunnelRing(index)),
        ),
        { radius: 2.9, radialTolerance: 0.015, axisTolerance: 0.05, axis, axisStatesOrder: true },
      );
    },
  },
  {
    name: 'Simulated flange',
    description: 'A tilted face in millimetres, with 24 bolt holes to set out',
    fill: (empty: Project): Project => {
      const ring = {
        center: { x: 2400, y: 1150, z: 860 },
        normal: normalize({ x: 0.1, y: -0.35, z: 1 }),
        radius: 600,
        count: 12,
        sigma: 0.08,
        code: 'RIM',
        label: (shot: number) => `F${shot}`,
      };
      const flange = chooseKind(
        job(empty, shoot(6, 2, [ring]), { radius: 600, planeTolerance: 0.3 }),
        null,
        'flange',
      );
      return {
        ...changeSetOut(flange, null, { radius: 545, parts: 24, straddle: true, prefix: 'B' }),
        unit: 'mm',
        axisOrder: 'xy',
      };
    },
  },
];
