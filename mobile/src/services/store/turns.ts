export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order that it was asked for. A failure doesn't stop what follows. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
