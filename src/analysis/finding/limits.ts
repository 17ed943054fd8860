/**
 * What the search takes for granted. Lengths are shares of the radius unless their name says metres.
 * Evidence is the natural logarithm of the odds against chance: 7 is about 1,000 to 1.
 */
export const LIMITS = {
  /** Shots wander this far from a ring and still show it. */
  thickest: 0.08,
  /** The radial scatter of anything that was built round. */
  roundScatter: 0.02,
  /** Nor does a wall scatter by more than this, as misses along a bund do. */
  roundScatterMetres: 0.15,
  /** Rings that differ by less are one ring, shot twice or with another target. */
  sameRing: 0.015,
  sameRingMetres: 0.25,
  /** A shot this near a wall may be a blunder or a dent, so the fit must see it. */
  nearWall: 0.25,
  /** A shot this near a wall is on it, however wrong its height. */
  onWall: 0.05,
  /** How far round a ring the other points are counted, to see whether it stands out. */
  surroundings: 0.5,
  /** Shots closer together round a ring, as repeats and plumb lines are, tell of one spot. */
  spotDeg: 1.5,
  /** A shorter arc shows no centre. */
  leastArcDeg: 40,
  /** A ring with no neighbour must show more: misses that land on the next tank reach 75°. */
  leastLoneArcDeg: 90,
  /** Any three spots lie on a circle, and so do the four corners of a rectangle. */
  provingSpots: 5,
  /** The evidence for a ring, beyond what the search for it would find by chance. */
  proof: 5,
  /** Shots spread over a wall leave the gap between two rings once in 10,000 jobs. */
  gapProof: 9.2,
  /** The evidence for circles of one size, such as three level piles of three shots each. */
  familyProof: 9,
  /** Rings in one plane scatter this many times more as one circle than each alone. */
  worseTogether: { named: 3, unnamed: 8 },
  /** The share of the points that a grouping must put in rings. */
  explained: { named: 0.5, unnamed: 0.7 },
  /** Rings of one object differ less in radius. The circle through the stations is larger. */
  radiusRatio: 4,
  /** Radii and centres that agree this well are alike. */
  alike: 0.15,
  /** Piles from one auger, and tanks of one type, agree this well. */
  sameSize: 0.05,
  /** The steepest raked piles lean 1 in 3. */
  mostRake: 0.35,
  /** Neighbouring rings of one object are turned by less. */
  mostTurnDeg: 30,
  /** A tower stands this near plumb. */
  plumbDeg: 5,
  /** Piles stand this far apart, but for those of a wall. Nearer circles at two heights are one raked pile. */
  pilesApart: { radii: 4, metres: 0.75 },
  /** Smaller circles are repeats or bolt holes, and larger ones may be three stations. */
  pileRadiusMetres: { least: 0.04, most: 1.6 },
  /** Shots round a thin pile fall wherever its side is clean, within this height. */
  oneLevelMetres: 0.75,
  /** Shots round a middling pile lie this far apart. */
  pileShotsApartMetres: 0.6,
  /** A doubtful pile must stand this near another. */
  pileSpacing: 30,
  /** Two rings closer than this are a pair of flanges or a pile, not a tower or a tunnel. */
  longMetres: 5,
  /** A scan's floor and roof, domes too, slope by under `flatDeg`. A patch of it is this thin for its width. */
  scan: { leastPoints: 1000, leastShare: 0.08, flatDeg: 45, wallDeg: 80, thickness: 0.08 },
} as const;
