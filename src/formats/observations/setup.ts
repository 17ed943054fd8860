import type { IssueReason } from '../../project/line-issues';
import type { PointRecord } from '../reading/records';

export type Position = Pick<PointRecord, 'east' | 'north' | 'height'>;

/** Angles are radians. A value is null if missing and NaN if not a number. */
export interface Observation {
  readonly reading: number | null;
  readonly zenith: number | null;
  readonly distance: number | null;
}

const EARTH_RADIUS_IN_METRES = 6_371_000;

/** How far a level surface falls below the line of sight, for each square unit of distance. */
export const curvatureFor = (unitsPerMetre: number, refraction = 0.14): number =>
  (1 - refraction) / (2 * EARTH_RADIUS_IN_METRES * unitsPerMetre);

/** What a raw file has said so far of where and how the instrument stands. Lengths are in the file's unit. */
export class Setup {
  station: (Position & { readonly label: string }) | null = null;
  /** The azimuth of the circle's zero. */
  orientation: number | null = null;
  instrumentHeight = 0;
  targetHeight = 0;
  /** Of distances in plan. */
  scale = 1;
  curvature = 0;
  private readonly unapplied = new Set<string>();

  occupy(station: Setup['station']): void {
    this.station = station;
    this.orientation = null;
  }

  /** By the azimuth of the backsight and the circle's reading on it. A backsight from another station orients nothing. */
  orient(from: string | undefined, azimuth: number | null, reading: number | null): void {
    const isOfStation = from === this.station?.label;
    this.orientation = isOfStation && azimuth !== null && reading !== null ? azimuth - reading : null;
  }

  /** While a setting that we cannot apply is in force, no shot is computed. */
  markUnapplied(setting: string, isInForce: boolean): void {
    if (isInForce) this.unapplied.add(setting);
    else this.unapplied.delete(setting);
  }

  /** Holds in either face. `from` is the station that the shot names, if it names one. */
  reduce(
    { reading, zenith, distance }: Observation,
    from?: string,
    orientation = this.orientation,
  ): Position | IssueReason {
    if (reading === null || zenith === null || distance === null || distance <= 0) return 'noCoordinates';
    if (this.unapplied.size > 0 || !(this.scale > 0)) return 'unknownSetting';
    const { label, east = null, north = null, height = null } = this.station ?? {};
    if (east === null || north === null || orientation === null || (from ?? label) !== label)
      return 'noSetup';
    const level = distance * Math.sin(zenith);
    const rise = distance * Math.cos(zenith) + this.curvature * level * level;
    return {
      east: east + this.scale * level * Math.sin(reading + orientation),
      north: north + this.scale * level * Math.cos(reading + orientation),
      height: height === null ? null : height + this.instrumentHeight + rise - this.targetHeight,
    };
  }
}
