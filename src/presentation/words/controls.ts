export const CONTROLS = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  ok: 'OK',
  undo: 'Undo',
};

/** What a dialog shows. With no choices it only tells something, and its one button reads OK. */
export interface Asked<Key = string> {
  readonly title: string;
  readonly detail?: string;
  readonly choices?: readonly { readonly key: Key; readonly label: string; readonly destructive?: boolean }[];
}

export const NUMBER_WORDS = {
  notANumber: 'Enter a number.',
  notPositive: 'Enter a number greater than 0.',
  notWhole: (least: number, most: number): string => `Enter a whole number from ${least} to ${most}.`,
  whichOf: (meanings: readonly number[]): string => `Do you mean ${meanings.join(' or ')}?`,
  stillUsing: (value: string): string => `Still using ${value}.`,
  discard: ({ label, text, problem }: Record<'label' | 'text' | 'problem', string>): Asked => ({
    title: 'Discard what you typed?',
    detail: `“${text}” under ${label} is not in use yet. ${problem} Cancel takes you back to it.`,
    choices: [{ key: 'discard', label: 'Discard', destructive: true }],
  }),
  changeSign: (label: string): string => `Change the sign of ${label}`,
};
