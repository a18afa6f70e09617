import {unawaited} from '../../utils/unawaited';

export interface SerialJob {
  /** Asks for a run. Those asked for while one is under way become one more. */
  request(): void;
  /** Resolves once no run is under way or asked for. */
  idle(): Promise<void>;
}

/**
 * Runs of `work` never overlap, and their failures never reach the caller.
 * Each waits for `ready`, gathering the requests made meanwhile.
 */
export function createSerialJob(
  work: () => Promise<void>,
  ready: () => Promise<void>,
): SerialJob {
  let last = Promise.resolve();
  let waiting = false;
  return {
    request() {
      if (!waiting) {
        waiting = true;
        last = last.then(ready).then(() => {
          waiting = false;
          return unawaited(work());
        });
      }
    },
    async idle() {
      for (let seen = null; seen !== last;) {
        seen = last;
        await seen;
      }
    },
  };
}
