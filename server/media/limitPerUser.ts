import pLimit, { type LimitFunction } from "p-limit";

type InTurn = (userId: string, work: () => Promise<void>) => Promise<void>;

/** Runs at most `concurrency` of each user's jobs at once. The rest wait, and hold up nobody else. */
export function limitPerUser(concurrency: number): InTurn {
  const queues = new Map<string, { limit: LimitFunction; jobs: number }>();
  return (userId, work) => {
    const queue = queues.get(userId) ?? { limit: pLimit(concurrency), jobs: 0 };
    queues.set(userId, queue);
    queue.jobs++;
    return queue.limit(work).finally(() => {
      if (--queue.jobs === 0) queues.delete(userId);
    });
  };
}
