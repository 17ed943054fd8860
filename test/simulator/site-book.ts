import { INSTRUMENT_HEIGHT } from './fieldwork';
import { rounded, type Setup } from './instrument';
import type { SimulatedShot } from './job';
import { sectionAbreast, sectionAtHeight, type Section, type Shell } from './shell';
import { UP, centroid, moved, type Vec } from './vec';

export type SiteShot = SimulatedShot & { code: string | null };

export interface SiteObject {
  kind: 'tank' | 'tower' | 'tunnel' | 'pile' | 'flange';
  /** Of a standing object, at the mean height of its shots. Of a tunnel, at its middle ring. */
  center: Vec;
  radius: number;
  leanPerMille?: number;
  /** The labels of each ring's shots. A shell shot anywhere has one list. */
  rings: string[][];
  /** The truth at each of `rings`. */
  sections: (Section & { axis: Vec })[];
}

export interface Site {
  shots: SiteShot[];
  objects: SiteObject[];
  strays: string[];
}

interface Entry {
  label?: string;
  code?: string | null;
}

export const labelsOf = (shots: SimulatedShot[]): string[] => shots.map(({ label }) => label);

/** The day's file, in the order of shooting. A shot without a label takes the next running number. */
export class SiteBook {
  private readonly shots: SiteShot[] = [];

  constructor(
    private nextNumber = 1,
    private readonly decimals = 3,
  ) {}

  record(point: Vec, { label, code = null }: Entry = {}): SiteShot {
    const shot = { label: label ?? `${this.nextNumber++}`, ...rounded(point, this.decimals), code };
    this.shots.push(shot);
    return shot;
  }

  /** A station is booked as its mark on the ground. */
  recordStation({ at }: Setup, entry?: Entry): void {
    this.record(moved(at, UP, -INSTRUMENT_HEIGHT), entry);
  }

  /** Whatever is on none of the objects is a stray. */
  close(objects: SiteObject[]): Site {
    const onObjects = new Set(objects.flatMap(({ rings }) => rings.flat()));
    return {
      shots: this.shots,
      objects,
      strays: labelsOf(this.shots).filter((label) => !onObjects.has(label)),
    };
  }
}

export function standingObject(kind: SiteObject['kind'], shell: Shell, rings: SiteShot[][]): SiteObject {
  const { axis } = shell;
  return {
    kind,
    ...sectionAtHeight(shell, centroid(rings.flat()).z),
    leanPerMille: (1000 * Math.hypot(axis.x, axis.y)) / axis.z,
    rings: rings.map(labelsOf),
    sections: rings.map((ring) => ({ ...sectionAbreast(shell, ring), axis })),
  };
}
