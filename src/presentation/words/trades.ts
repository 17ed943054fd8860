export const TRADE_FIELDS = {
  holeCount: {
    label: 'Number of holes',
    help: 'Where the shots are hole centres. Count those that were not shot too',
  },
  truePositionTolerance: {
    label: 'True position, at most',
    help: 'A diameter: twice the distance that a hole may be off',
  },
  offsetTolerance: {
    label: 'Offset, at most',
    help: "One face's centre from the other's axis. Often 1.5 mm",
  },
  parallelismTolerance: { label: 'Parallelism, at most', help: 'Widest less narrowest gap. Often 0.8 mm' },
};
