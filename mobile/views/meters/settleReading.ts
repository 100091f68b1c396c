// Asks about a typed reading until it fits among its meter's others, or must go back to its form.
import type { Meter } from "@restoration/core/meters/meter";
import type { DropExplanation } from "@restoration/core/meters/meterChanges";
import {
  datedReading,
  type DatedReading,
  type Reading,
  type ReadingSource,
} from "@restoration/core/meters/reading";
import {
  doubtsAbout,
  placeAmong,
  replacementProblem,
  type ReadingDoubt,
} from "@restoration/core/meters/readingDoubts";
import type { FieldProblem } from "@restoration/core/records/problem";
import type { TypedReading } from "./readingForm";

export type DoubtAnswer = "slip" | "wentRound" | "replaced" | "right";

export interface SettledReading {
  reading: Reading;
  /** What the owner said of the reading after this one. */
  explanation?: DropExplanation;
}

type Outcome =
  SettledReading | { isSlip: true } | { needsReplacement: "before" | "after" } | { problem: FieldProblem };

export async function settleReading(
  meter: Meter,
  { reading, replacedAfter }: TypedReading,
  source: ReadingSource,
  ask: (doubt: ReadingDoubt) => Promise<DoubtAnswer>,
): Promise<Outcome> {
  const settled: SettledReading = { reading };
  const typed = (): DatedReading => datedReading(settled.reading, source, meter.unit ?? reading.unit);
  const others = (): DatedReading[] =>
    meter.readings
      .filter(({ entryId }) => entryId !== source.entryId)
      .map((other) =>
        other.entryId === settled.explanation?.entryId ? { ...other, ...settled.explanation.cause } : other,
      );
  const explain = (entryId: string, cause: DropExplanation["cause"]): void => {
    if (entryId === source.entryId) settled.reading = { ...settled.reading, ...cause };
    else settled.explanation = { entryId, meterId: meter.id, cause };
  };

  const { previous, own, next } = placeAmong(others(), typed());
  // A replacement that is only told again adds nothing, and the reading before it is on the new meter already.
  const addsToTotal = (): boolean =>
    own?.total !== placeAmong(others(), { ...typed(), replaced: undefined }).own?.total;
  const problem = replacedAfter
    ? replacementProblem(replacedAfter, own, next)
    : reading.replaced &&
      replacementProblem(typed().replaced ?? reading.replaced, addsToTotal() ? previous : undefined, own);
  if (problem) return { problem };
  if (replacedAfter && next) explain(next.entryId, { replaced: replacedAfter });

  const asked = new Set<string>();
  const keyOf = ({ kind, later }: ReadingDoubt): string => kind + later.entryId;
  for (;;) {
    const doubt = doubtsAbout(others(), typed()).find((each) => !asked.has(keyOf(each)));
    if (!doubt) return settled;
    asked.add(keyOf(doubt));
    const answer = await ask(doubt);
    const { entryId } = doubt.later;
    if (answer === "slip") return { isSlip: true };
    if (answer === "replaced") return { needsReplacement: entryId === source.entryId ? "before" : "after" };
    if (answer === "wentRound") explain(entryId, { wentRound: true });
  }
}
