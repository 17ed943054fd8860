import { sentenceOf, type Message } from '../presentation/facts';

type Reason = string | Message;

const textOf = (reason: Reason): string => (typeof reason === 'string' ? reason : sentenceOf(reason));

export const WRONG_CALL = 2;

/** Ends the run without a result. */
export class Failure extends Error {
  readonly status: number = 1;

  constructor(
    readonly code: string,
    reason: Reason,
  ) {
    super(textOf(reason));
  }
}

/** The options are at fault, and not the file. */
export class WrongCall extends Failure {
  override readonly status = WRONG_CALL;
}

export const warn = (reason: Reason): void => void process.stderr.write(`${textOf(reason)}\n`);
