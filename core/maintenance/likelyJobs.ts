// Which of an asset's jobs a piece of work is likely to complete. The owner ticks them; nothing is assumed.
import { foldedWords, hasEveryWord } from "../text/fold";
import type { Job } from "./job";

const SHORTEST_WORD = 3;

/** `jobs`, which are soonest first, with those ahead whose titles have the most in common with `work`. */
export function likeliestFirst(jobs: Job[], work: string): Job[] {
  const words = foldedWords(work).filter((word) => word.length >= SHORTEST_WORD);
  const scores = new Map<Job, number>();
  for (const word of words) {
    const sharing = jobs.filter(({ title }) => foldedWords(title).some((own) => own.startsWith(word)));
    // A word that many titles have, such as "check", says little.
    for (const job of sharing) scores.set(job, (scores.get(job) ?? 0) + 1 / sharing.length);
  }
  return [...jobs].sort((a, b) => (scores.get(b) ?? 0) - (scores.get(a) ?? 0));
}

/** The jobs whose whole title is in `work`, in any order, or else the only job whose title has all of `work`. */
export function jobsNamedIn(jobs: Job[], work: string): Job[] {
  const named = jobs.filter(({ title }) => hasEveryWord(work, title));
  const shortened = jobs.filter(({ title }) => hasEveryWord(title, work));
  return named.length || shortened.length > 1 ? named : shortened;
}
