export interface LifecycleEvents {
  readonly onLeave: () => void;
  /** Another tab has written this key or, without one, may have written any. */
  readonly onStorageChange: (key?: string) => void;
  readonly wouldLoseWork: () => boolean;
}
