/** Every number that the fit decides by. A share is of the radius, unless it says otherwise. */
export const LIMITS = {
  /** Spots. With one left out, four still check each other. */
  leastTestable: 5,
  /** Spots. Fewer lie exactly on several cylinders or cones. */
  leastOnSurface: 7,
  /** Spots. Among fewer, a surface bends to take in a bad shot. */
  leastTestableOnSurface: 10,
  /** Spots. So many show dents and fittings, and no single one of them carries the answer. */
  showsForm: 50,
  /** Shots nearer than a tenth of an even spacing are one spot. More than 200 are a scan, which has no repeats. */
  sameSpot: { ofSizeOverCount: 0.4, mostShots: 200 },

  /** Metres. A total station scatters this much on any object, however small. */
  ordinaryNoise: 0.003,
  /** So many times the scatter is no longer scatter. */
  clearly: 5,
  /** This share of the scatter changes nothing that a user would act on. */
  negligible: 0.5,
  /** The tail of Student's t beyond which a bend, a tilt or a difference is not luck. */
  luck: 0.001,
  /** The level of the suspect test. Its bounds are cautious, so about 1% of sound jobs get a suspect. */
  falseAlarms: 0.018,
  /** Real tunnel shots wander this share along the axis without harm. */
  harmlessWander: 0.02,

  /** Median distances from the middle of the points. Stations lie beyond, and spoil a first guess. */
  farFromRest: 4,
  /** A suspect this share away is on something else. */
  farOff: 0.25,
  /** A suspect beyond both of these is a stair, a hatch or a deep dent. */
  offWall: { share: 0.01, scatters: 10 },
  /** Suspects that make this much of a circle are another ring. Strays can make a shorter arc by luck. */
  secondRingDeg: 120,
  /** With a larger share of the shots suspect, it is the shape that is wrong. */
  mostSuspects: 1 / 3,

  /** Scatter, across the ring and along its axis, that no built ring shows. */
  wideScatter: { across: 0.006, along: 0.036 },
  /** Scatter, as a share of the size of the points, that leaves no shape to speak of. */
  shapeless: { across: 0.05, along: 0.1 },
  /** Width over length. Thin points may be a line; very thin ones, an arc of about 1°, must prove that they are not. */
  line: { thin: 0.01, veryThin: 0.002 },
  /** Under a quarter turn the radius is weak; under five eighths an oval can hide. */
  arcDeg: { short: 89.5, partial: 225 },
  /** A ring's tilt that is this uncertain moves a point by 17 mm for each metre of offset. */
  weakTiltDeg: 1,
  /** Directions this close are one: an axis is fixed, two surfaces are the same, a stack is plumb. */
  sameAxisDeg: 5,

  /** Heights that scatter about their plane by more than this share are no settled rim. */
  flat: 0.005,
  /** No sweep over a plumb wall is steeper, and every tunnel ring is. */
  steepDeg: 60,
  /** Tapers that differ by less are one taper. */
  sameTaper: 0.003,
  /** Odds on an explanation that the layout of the shots all but proves, and on one that it only favours. */
  odds: { strong: 1000, slight: 3 },
  /** The chance from which a departure from the shape enters the answer. */
  beyondDoubt: 0.99,
  /** To be off by three intervals is to be confidently wrong, and may have only this chance. */
  grossMiss: { intervals: 3, chance: 0.002 },
  /** The chance from which the losing explanation still counts. */
  stillPossible: 0.02,

  /** How often a wall tapers, and the standard deviation of that slope. Chimneys taper by 1 to 2.5%. */
  taper: { chance: 0.25, size: 0.02 },
  /** The same for a lean. Tanks and towers seldom lean by over 1%. */
  lean: { chance: 0.25, size: 0.01 },
  /** The same for an oval, as a share. Most tanks and linings are within 0.3%. */
  oval: { chance: 0.5, size: 0.002 },
  /** Of the ovals, those that a load has squashed, which is common in tunnels and culverts. */
  squashed: { chance: 0.03, chanceOnEdge: 0.25, size: 0.015 },
  /** Of the ovals, those with k = 3 to 6 lobes of this share over k², as welded plate has. */
  lobes: { chance: 0.25, size: 0.008 },
  /** Two set-ups that disagree: by 25″ at five radii away, or grossly, as the end of an open traverse can. */
  setUps: { chance: 0.12, size: 0.0006, gross: { chance: 1 / 3, size: 0.008 } },
} as const;

/** How hard the searches work. More would cost time and decide nothing differently. */
export const EFFORT = {
  /** Points that a search starts from. */
  sample: 120,
  /** Sorting more points would take longer than fitting them. */
  sortedUpTo: 5000,
  /** Three-point circles tried; up to 12 points, all are. */
  triples: 100,
  allTriplesUpTo: 12,
  /** Handfuls of points that a surface is tried on. */
  handfuls: 16,
  /** Directions that an axis is sought in, with so many points, and how many of the best are followed up. */
  directions: 300,
  pointsSighted: 30,
  followed: 6,
  directionsApartDeg: 20,
  /** A smaller core grows by one point at a time. */
  growsSinglyBelow: 23,
  /** Cores for each point that the suspect test allows for at most. */
  coresAPoint: 20,
  /** Explanations with under e^-7 of the best one's weight are left out. */
  logWeightRange: 7,
} as const;
