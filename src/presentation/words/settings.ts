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
