import { fittedOnly, setAsideIn, suspectsIn, type FittedRing } from '../../analysis/evaluation';
import { isOnWall } from '../../analysis/ring-form';
import { sectionAt } from '../../analysis/set-out';
import type { Subject } from '../../analysis/subject';
import type { Outline } from '../../fitting/fit';
import { pointOnCircle, type Circle } from '../../math/circle';
import { groupedBy, sampleOf } from '../../math/lists';
import { along, distance, type Vec } from '../../math/vector';
import type { Ink } from '../plots/plot';
import { facing, lookingAlong, type Camera } from './camera';
import { sticksOf } from './sticks';
import { wireframeOf } from './wireframe';

/** Positions about the scene's middle, in scene radii: Skia's float32 would lose grid coordinates. */
export interface Batch {
  readonly positions: Float32Array;
  /** Room for their projection. */
  readonly screen: Float32Array;
}

interface SceneLayer extends Batch {
  readonly shape: 'dots' | 'squares' | 'segments';
  readonly ink: Ink | 'group';
  readonly width: number;
}

export interface Target extends Vec {
  readonly label: string;
  /** Only a measured point has one. */
  readonly id?: number;
}

export interface Scene {
  readonly layers: readonly SceneLayer[];
  /** What can be tapped, measured points first. */
  readonly targets: readonly Target[];
  readonly targetPositions: Float32Array;
  readonly labels: Batch & { readonly texts: readonly string[] };
  readonly stickFactor: number | null;
  readonly views: Readonly<Record<'home' | 'top' | 'side' | 'face', Camera>>;
}

const SEGMENTS = 128;
const SEGMENT_BUDGET = 6000;
const LABEL_CANDIDATES = 300;
const SHELL_SECTIONS = 7;

const joined = (path: readonly Vec[]): Vec[] => path.slice(1).flatMap((point, i) => [path[i], point]);

const outline = (circle: Circle, segments = SEGMENTS): Vec[] =>
  joined(Array.from({ length: segments + 1 }, (_, k) => pointOnCircle(circle, (360 * k) / segments)));

function arrow({ center, normal, u, v, radius }: Circle): Vec[] {
  const tip = along(center, normal, 0.6 * radius);
  const neck = along(tip, normal, -0.1 * radius);
  return [
    center,
    tip,
    ...[u, v].flatMap((side) => [-0.04, 0.04].flatMap((share) => [tip, along(neck, side, share * radius)])),
  ];
}

/** A far stray drags the fit with it; the view stays on the ring that the other points make. */
const framedCircle = ({ fit }: FittedRing): Outline =>
  fit.withoutSuspects && fit.radius > 1.5 * fit.withoutSuspects.radius ? fit.withoutSuspects : fit;

/** A wall reaches above and below its circle. */
const framedEnds = (result: FittedRing): Outline[] =>
  isOnWall(result.fit) && framedCircle(result) === result.fit
    ? [result.fit.extent.from, result.fit.extent.to].map((place) => sectionAt(result.fit, place))
    : [framedCircle(result)];

function boundsOf(circles: readonly Outline[]): { middle: Vec; reach: number } {
  function halfway(axis: keyof Vec): number {
    const places = circles.map(({ center }) => center[axis]);
    return (Math.min(...places) + Math.max(...places)) / 2;
  }
  const middle = { x: halfway('x'), y: halfway('y'), z: halfway('z') };
  const reaches = circles.map(({ center, radius }) => Math.hypot(distance(center, middle), radius));
  return { middle, reach: 1.03 * Math.max(...reaches) };
}

/** Null where nothing was fitted. `inks` colours measured points. */
export function buildScene(
  subject: Subject,
  withSticks: boolean,
  inks?: ReadonlyMap<Vec, Ink>,
): Scene | null {
  const rings = fittedOnly(subject.rings);
  const { circles, centers, axes, designAxes, shells } = wireframeOf(subject, SHELL_SECTIONS);
  if (circles.length === 0) return null;
  const single = subject.ring?.ok ? subject.ring : null;
  const setOut = single?.setOut.points.length ? single.setOut : null;
  const sound = subject.isWhole ? subject.objects.flatMap((each) => each.sound) : [];
  const framed = [...(sound.length > 0 ? sound : rings).flatMap(framedEnds), ...shells];
  const { middle, reach } = boundsOf(
    single && setOut && framedCircle(single) === single.fit ? [...framed, setOut.circle] : framed,
  );

  function batch(points: readonly Vec[]): Batch {
    const positions = new Float32Array(3 * points.length);
    for (let i = 0; i < points.length; i++) {
      positions[3 * i] = (points[i].x - middle.x) / reach;
      positions[3 * i + 1] = (points[i].y - middle.y) / reach;
      positions[3 * i + 2] = (points[i].z - middle.z) / reach;
    }
    return { positions, screen: new Float32Array(2 * points.length) };
  }
  const layer = (
    shape: SceneLayer['shape'],
    ink: SceneLayer['ink'],
    width: number,
    points: readonly Vec[],
  ): SceneLayer => ({ shape, ink, width, ...batch(points) });

  const measured = [...subject.rings.flatMap(({ points }) => points), ...subject.loose];
  const aside = new Set([...setAsideIn(rings), ...subject.loose]);
  const isLeftOut = (point: (typeof measured)[number]): boolean => !point.included || aside.has(point);
  const excluded = measured.filter(isLeftOut);
  const shown = measured.filter((point) => !isLeftOut(point));
  const byInk = groupedBy(shown, (point): Ink => inks?.get(point) ?? 'text');
  const suspects = suspectsIn(rings);
  const division = setOut?.points ?? [];
  const secondCenter: Target[] =
    setOut && distance(setOut.circle.center, setOut.base.center) > 0
      ? [{ ...setOut.circle.center, label: 'Second centre' }]
      : [];
  const sticks = withSticks && rings.length > 0 ? sticksOf(rings) : null;
  const inSight = (axis: readonly Vec[]): Vec[] =>
    axis.filter((station) => distance(station, middle) < 1.2 * reach);
  const dotSize = (count: number): number => (count > 1000 ? 2.5 : count > 60 || rings.length > 1 ? 4.5 : 8);
  const dot = dotSize(measured.length);
  const segments = Math.max(16, Math.min(SEGMENTS, Math.floor(SEGMENT_BUDGET / circles.length)));
  const outlines = circles.flatMap((circle) => outline(circle, segments));

  const layers = [
    layer('segments', 'secondary', 1, designAxes.map(inSight).flatMap(joined)),
    layer('segments', 'tint', circles.length === 1 ? 2.5 : 1.2, outlines),
    layer('segments', 'setOut', 1.2, setOut ? outline(setOut.circle) : []),
    layer('segments', 'tint', 2, single?.fit.shape === 'circle' ? arrow(single.fit) : axes.flatMap(joined)),
    layer('segments', 'danger', 1.5, sticks?.ends ?? []),
    layer('squares', 'setOut', dotSize(division.length), division),
    layer('dots', 'setOut', 7, secondCenter),
    layer('dots', 'tint', single ? 7 : 4, centers),
    layer('dots', 'secondary', dot + 1, excluded),
    layer('dots', 'group', dot - 2, excluded),
    layer('dots', 'caution', 2 * dot + 2, suspects),
    layer('dots', 'group', 2 * dot - 3, suspects),
    ...[...byInk].map(([ink, points]) => layer('dots', ink, dot + (inks ? 2 : 0), points)),
  ];
  const some = (all: readonly Target[]): readonly Target[] => sampleOf(all, LABEL_CANDIDATES / 3);
  const labelled = single
    ? [...some(suspects), ...division.slice(0, 1), ...some(measured), ...some(division)]
    : [...some(suspects), ...some(centers)];
  const targets = [...measured, ...division, ...centers, ...secondCenter];
  const face = facing(circles[0].normal);
  const isSteep = Math.abs(circles[0].normal.z) < 0.5;
  return {
    layers: layers.filter(({ positions }) => positions.length > 0),
    targets,
    targetPositions: batch(targets).positions,
    labels: { ...batch(labelled), texts: labelled.map(({ label }) => label) },
    stickFactor: sticks?.factor ?? null,
    views: {
      home: isSteep ? lookingAlong(face.yaw + 0.7, 0.4) : lookingAlong(0.35, single ? 0.7 : 0.35),
      top: lookingAlong(0, Math.PI / 2),
      side: lookingAlong(isSteep ? face.yaw + Math.PI / 2 : 0, 0),
      face,
    },
  };
}
