import { along, DEGREE, normalize, UP, type Vec } from '../math/vector';
import { changeSetOut, chooseKind } from '../project/edit-objects';
import type { Project } from '../project/project';
import { job, shoot, type SimulatedRing } from './simulated/shoot';
import { pileGroup, tankFarm } from './simulated/sites';

export interface Example {
  readonly name: string;
  readonly description: string;
  /** Fills an empty project with seeded, simulated shots. */
  readonly fill: (empty: Project) => Project;
}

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
    description: 'One ring of 12 shots, one of them bad',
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
    description: 'Five sections of a leaning stack',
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
    description: '24 rings against a design axis',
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
    description: 'A tilted face, with 24 holes to set out',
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
  { name: 'Simulated tank farm', description: 'Four tanks and their stations', fill: tankFarm },
  { name: 'Simulated pile group', description: '16 piles against their schedule', fill: pileGroup },
];
