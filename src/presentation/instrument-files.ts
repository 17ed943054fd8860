import type { Statement } from './facts';
import { grouped } from './format';

/** Why a point cannot be written for an instrument. Nothing is ever cut to fit. */
export interface InstrumentFailure {
  readonly code: 'idTooLong' | 'idCharacters' | 'idLeadingZero' | 'valueTooLarge';
  readonly format: 'gsi' | 'sdr';
  readonly label: string;
}

const FORMATS: Record<InstrumentFailure['format'], string> = { gsi: 'GSI-16', sdr: 'SDR33' };

const CAUSES: Record<InstrumentFailure['code'], string> = {
  idTooLong: 'has more than 16 characters in its name. Choose a shorter prefix.',
  idCharacters: 'has a character in its name that the format cannot hold. Use a prefix of A to Z and digits.',
  idLeadingZero: 'would lose the zero that starts its name. Choose a prefix that starts with a letter.',
  valueTooLarge: 'has a coordinate too large for the format. Check the offset, the radius and the unit.',
};

export const instrumentFailureStatement = ({ code, format, label }: InstrumentFailure): Statement => ({
  tone: 'danger',
  title: `These points cannot be written as ${FORMATS[format]}`,
  detail: `Point “${label}” ${CAUSES[code]}`,
});

export const tooManyToSetOut = (count: number, most: number): Statement => ({
  tone: 'danger',
  title: 'Too many points to set out',
  detail: `These rings would give ${grouped(count)} points, and a file holds ${grouped(most)}. Use fewer parts, or export one ring at a time.`,
});
