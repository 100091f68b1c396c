// The safety net for a phone that is lost or silenced: every minute, the server mails the deadlines whose time has come.
import { setTimeout as sleep } from "node:timers/promises";
import type { Services } from "../services";
import { mailAccount } from "./mailAccount";
import { waitingUserIds } from "./schedules";

const INTERVAL_MS = 60_000;

type OnError = (error: unknown) => void;

/** Safe to run at any time, and by several processes at once. */
export async function mailDeadlines(services: Services, onError: OnError, stop?: AbortSignal): Promise<void> {
  for (const userId of await waitingUserIds(services)) {
    if (stop?.aborted) return;
    try {
      await mailAccount(services, userId);
    } catch (error) {
      // An outage ends the pass. One account's fault does not hold up the others.
      await services.mailer.check();
      onError(error);
    }
  }
}

/** Answers how to stop. That waits for a mail under way to be recorded, so that a restart does not send it again. */
export function startMailingDeadlines(services: Services, onError: OnError): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function repeat(): Promise<void> {
    while (!signal.aborted) {
      await mailDeadlines(services, onError, signal).catch(onError);
      await sleep(INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const running = repeat();
  return () => {
    stopping.abort();
    return running;
  };
}
