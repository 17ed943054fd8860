import type { Settings } from '../../project/settings';

export const SETTINGS_WORDS = {
  title: 'Settings',
  results: 'Results',
  decimals: 'Decimal places',
  threshold: 'Highlight above',
  thresholdUnit: '× RMSE',
  thresholdHelp: 'Suspect points are always highlighted.',
  residualUnit: 'Residuals in',
  angleUnit: 'Angles in',
  txtExport: 'TXT export',
  separator: 'Separator',
  includeIds: 'Include IDs',
  theme: 'Theme',
  privacy:
    'The app works offline, shows no ads and collects nothing. Your projects leave this device only when you copy or share them.',
  version: 'Version',
};

export const SETTING_CHOICES = {
  residualUnit: { auto: 'As the project', mm: 'mm', in: 'Inches' },
  angleUnit: { deg: 'Degrees', gon: 'Gon' },
  exportSeparator: { comma: 'Comma', space: 'Space' },
  paper: { a4: 'A4', letter: 'Letter' },
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
} satisfies { [Key in keyof Settings]?: Record<Settings[Key] & string, string> };
