import { countOf, grouped } from '../format';

export const RESULTS = {
  tabs: {
    label: 'Section',
    options: [
      { value: 'fit', label: 'Fit' },
      { value: 'form', label: 'Plots and form' },
      { value: 'setOut', label: 'Set out' },
    ],
  },
  copy: 'Copy results',
  open3d: 'Open 3D',
  saveText: 'Save results as TXT',
  undoExclusion: (count: number): string => `Undo: put ${countOf(count, 'point')} back`,
  tapARow: 'Tap a row for its results and setting out.',
} as const;

export const TABLES = {
  showAll: (count: number): string => `Show all ${grouped(count)}`,
  use: 'Use',
  include: (label: string): string => `Include ${label}`,
  inUnit: (name: string, unit: string | undefined): string => (unit ? `${name} in ${unit}` : name),
  allIn: (unit: string): string => `In ${unit}`,
  hints: {
    used: 'Untick a point to refit without it.',
    setAside: 'Tick one to put it back.',
    excluded: 'Tick one to put it back.',
  },
};

export const SITE = {
  find: 'Find by name',
  show: {
    label: 'Show',
    options: [
      { value: 'all', label: 'All' },
      { value: 'marked', label: 'To check' },
      { value: 'danger', label: 'Outside' },
    ],
  },
  sort: 'Sort by',
  orders: { gravity: 'Failing first', name: 'Name' },
  largestFirst: (column: string): string => `${column}, largest first`,
  none: 'None matches. Clear the search, or show all.',
} as const;

export const POINT = {
  title: (label: string): string => `Point ${label}`,
  copy: 'Copy',
  exclude: 'Exclude',
  putBack: 'Put back',
  release: 'Let it be set aside',
  liesOn: 'Lies on',
  ownOffset: "This point's target offset",
  offsets: {
    radialOffset: {
      label: 'Target to wall',
      help: 'Positive where the target stood inside the wall, negative outside.',
    },
    normalOffset: { label: 'Along the normal', help: "Empty takes the object's offset." },
  },
};

export const GATE = {
  opening: 'Opening the project',
  missing: {
    title: 'This project cannot be found',
    detail: 'It was deleted, cannot be read, or is on another device.',
  },
  gone: { title: 'This ring or object no longer exists', detail: 'The points have been grouped anew.' },
  changed: { title: 'The points have changed', detail: 'Compute again to see the result.' },
  toPoints: 'Go to the points',
  toProjects: 'Go to projects',
  app: 'Circle Fit',
};

export const VIEW = {
  title: '3D view',
  views: { top: 'Top', side: 'Side', face: 'Face-on' },
  empty: { title: 'There is no circle to show', detail: 'Too few points are left in the fit.' },
  labels: (shown: boolean): string => (shown ? 'Hide IDs' : 'Show IDs'),
  sticks: (shown: boolean): string => (shown ? 'Hide residual sticks' : 'Show residual sticks'),
  next: 'Next point',
  previous: 'Previous point',
  loading: 'Loading the 3D view',
  spoken: '3D view of the points and circles. Drag to turn, pinch to zoom, double tap to reset.',
  legend: [
    { tone: 'text', words: '●\u00A0Measured  ' },
    { tone: 'caution', words: '◉\u00A0Suspect  ' },
    { tone: 'secondary', words: '○\u00A0Left\u00A0out  ' },
    { tone: 'setOut', words: '■\u00A0Set\u00A0out' },
  ],
  stickScale: (factor: number): string => `\nSticks: residuals × ${grouped(factor)}`,
} as const;
