export interface Settings {
  readonly decimals: number;
  readonly thresholdFactor: number;
  readonly exportSeparator: 'comma' | 'space';
  readonly exportIds: boolean;
  /** `auto` is millimetres in a metric project and inches in one in feet. */
  readonly residualUnit: 'auto' | 'mm' | 'in';
  readonly angleUnit: 'deg' | 'gon';
  readonly paper: 'a4' | 'letter';
  /** These two head every report. The logo is a data URI that passes `isLogo`. */
  readonly company: string;
  readonly logo: string | null;
  readonly theme: 'system' | 'light' | 'dark';
  /** The column letters last confirmed in an import preview, to offer again. */
  readonly lastColumns: string | null;
}

export const MAX_DECIMALS = 6;

export const DEFAULT_SETTINGS: Settings = {
  decimals: 3,
  thresholdFactor: 3,
  exportSeparator: 'comma',
  exportIds: true,
  residualUnit: 'auto',
  angleUnit: 'deg',
  paper: 'a4',
  company: '',
  logo: null,
  theme: 'system',
  lastColumns: null,
};
