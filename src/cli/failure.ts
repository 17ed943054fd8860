import { sentenceOf, type Message } from '../presentation/facts';

type Reason = string | Message;

const textOf = (reason: Reason): string => (typeof reason === 'string' ? reason : sentenceOf(reason));

/** Ends the run with a reason: status 1 where there is no result, 2 for a wrong call. */
export class Failure extends Error {
  constructor(
    readonly code: string,
    reason: Reason,
    readonly status: 1 | 2 = 1,
  ) {
    super(textOf(reason));
  }
}

export const warn = (reason: Reason): void => void process.stderr.write(`${textOf(reason)}\n`);
