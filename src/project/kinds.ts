import type { FitContext } from '../fitting/fit';

/** A figure that can head a result. */
export type Figure = 'radius' | 'diameter' | 'lean' | 'axis' | 'position' | 'count' | 'settlement';

export type DesignField =
  | 'center'
  | 'planeTolerance'
  | 'leanTolerance'
  | 'axis'
  | 'positionTolerance'
  | 'shell'
  | 'holes'
  | 'ownRadii';

/** What a trade delivers beside the fit, each with its facts, plots and table. */
export const TRADE_SECTIONS = [
  'unrolled',
  'plumbness',
  'courses',
  'stations',
  'settlement',
  'pair',
  'holes',
  'lining',
  'centreLine',
] as const;
export type TradeSection = (typeof TRADE_SECTIONS)[number];

/** A block of facts about one ring, on its screen and in the report. */
export type SectionName =
  'circle' | 'position' | 'design' | 'lean' | 'plane' | 'coverage' | 'form' | 'machinedForm';

const PLAIN_WORDS = {
  ring: 'ring',
  circle: 'Circle',
  lean: 'Lean',
  secondCircle: 'Second circle',
  secondRadius: 'Second radius',
  parts: 'Equal parts',
  divisionPoints: 'Points to set out',
};

export interface KindRow {
  readonly liesOn: FitContext['liesOn'];
  /** Its rings follow one another at any slope, and all face the same way. */
  readonly isStrung: boolean;
  /** The heights round a level ring may be settlement. */
  readonly canSettle: boolean;
  /** Where its centre is given: at the mean height of its shots, or at its top. */
  readonly placedAt: 'middle' | 'top';
  /** What comes first, where the points give it: for a lone ring, and for several. */
  readonly answer: { readonly ofRing: Figure; readonly ofRings: Figure };
  /** Offered beside the design radius and its tolerance, which every kind has. */
  readonly designFields: readonly DesignField[];
  readonly sections: readonly (SectionName | TradeSection)[];
  readonly words: typeof PLAIN_WORDS & { readonly noun: string; readonly examples: string };
}

const ROWS = {
  circle: {
    liesOn: null,
    isStrung: false,
    canSettle: true,
    placedAt: 'middle',
    answer: { ofRing: 'radius', ofRings: 'lean' },
    designFields: ['center', 'planeTolerance', 'leanTolerance', 'axis'],
    sections: ['circle', 'position', 'design', 'lean', 'plane', 'coverage', 'form'],
    words: { ...PLAIN_WORDS, noun: 'circle', examples: 'Anything round. The points decide the plane' },
  },
  tank: {
    liesOn: 'wall',
    isStrung: false,
    canSettle: true,
    placedAt: 'middle',
    answer: { ofRing: 'radius', ofRings: 'radius' },
    designFields: ['center', 'planeTolerance', 'leanTolerance', 'shell'],
    sections: [
      'circle',
      'position',
      'design',
      'lean',
      'coverage',
      'form',
      'unrolled',
      'plumbness',
      'courses',
      'stations',
      'settlement',
    ],
    words: {
      ...PLAIN_WORDS,
      noun: 'tank',
      ring: 'course',
      circle: 'Shell',
      examples: 'A plumb wall, with roundness, lean and settlement',
    },
  },
  tower: {
    liesOn: 'wall',
    isStrung: false,
    canSettle: false,
    placedAt: 'middle',
    answer: { ofRing: 'lean', ofRings: 'lean' },
    designFields: ['center', 'leanTolerance', 'ownRadii'],
    sections: ['lean', 'circle', 'position', 'design', 'coverage', 'form', 'centreLine'],
    words: {
      ...PLAIN_WORDS,
      noun: 'tower',
      ring: 'section',
      circle: 'Section',
      examples: 'A chimney, mast or shaft, with its lean',
    },
  },
  tunnel: {
    liesOn: 'ring',
    isStrung: true,
    canSettle: false,
    placedAt: 'middle',
    answer: { ofRing: 'radius', ofRings: 'axis' },
    designFields: ['center', 'axis'],
    sections: ['design', 'circle', 'plane', 'coverage', 'form', 'lining'],
    words: { ...PLAIN_WORDS, noun: 'tunnel', circle: 'Lining', examples: 'Rings along a design axis' },
  },
  flange: {
    liesOn: 'ring',
    isStrung: false,
    canSettle: false,
    placedAt: 'middle',
    answer: { ofRing: 'diameter', ofRings: 'diameter' },
    designFields: ['center', 'planeTolerance', 'holes'],
    sections: ['circle', 'design', 'plane', 'coverage', 'machinedForm', 'holes', 'pair'],
    words: {
      ...PLAIN_WORDS,
      noun: 'flange',
      ring: 'face',
      circle: 'Rim',
      secondCircle: 'Bolt circle',
      secondRadius: 'Bolt circle radius',
      parts: 'Holes',
      divisionPoints: 'Holes to set out',
      examples: 'A flat face, with a bolt circle and holes',
    },
  },
  pile: {
    liesOn: 'wall',
    isStrung: false,
    canSettle: false,
    placedAt: 'top',
    answer: { ofRing: 'position', ofRings: 'position' },
    designFields: ['center', 'positionTolerance', 'leanTolerance'],
    sections: ['position', 'circle', 'design', 'lean', 'coverage'],
    words: {
      ...PLAIN_WORDS,
      noun: 'pile',
      ring: 'level',
      circle: 'As built',
      lean: 'Rake',
      examples: 'Its position against a schedule, and its rake',
    },
  },
  pipe: {
    liesOn: 'ring',
    isStrung: false,
    canSettle: false,
    placedAt: 'middle',
    answer: { ofRing: 'diameter', ofRings: 'diameter' },
    designFields: ['center', 'planeTolerance', 'axis'],
    sections: ['circle', 'design', 'plane', 'coverage', 'form'],
    words: {
      ...PLAIN_WORDS,
      noun: 'pipe',
      ring: 'section',
      circle: 'Section',
      examples: 'An end or a cross-section, at any slope',
    },
  },
} satisfies Record<string, KindRow>;

export type Kind = keyof typeof ROWS;
export const KINDS: Readonly<Record<Kind, KindRow>> = ROWS;
export const KIND_NAMES = Object.keys(ROWS) as Kind[];

export const hasSection = (kind: Kind, name: TradeSection): boolean => KINDS[kind].sections.includes(name);
