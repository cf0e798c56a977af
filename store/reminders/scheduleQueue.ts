/** An update must stop scheduling once `signal` aborts, because a later update replaces its result. */
type ScheduleUpdate = (signal: AbortSignal) => Promise<void>;

// Module state, because the system holds one schedule for the whole app.
let queueTail: Promise<unknown> = Promise.resolve();
let latestController: AbortController | undefined;

/** Aborts the earlier updates, and runs `update` when they have finished. */
export function enqueueScheduleUpdate(update: ScheduleUpdate): Promise<void> {
  latestController?.abort();
  latestController = new AbortController();
  const { signal } = latestController;
  const result = queueTail.then(() => update(signal));
  queueTail = Promise.allSettled([result]);
  return result;
}
