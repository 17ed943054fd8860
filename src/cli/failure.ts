/** Ends the run with a reason: status 1 where there is no result, 2 for a wrong call. */
export class Failure extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: 1 | 2 = 1,
  ) {
    super(message);
  }
}

export const warn = (message: string): void => void process.stderr.write(`${message}\n`);
