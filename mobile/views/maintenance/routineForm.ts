// The text of an activity's form, shared with the standard lists, and how it becomes a routine.
import { noticeProblem, routineOf, routineShape, type Routine } from "@restoration/core/maintenance/activity";
import {
  everyWeeks,
  everyYears,
  spokenInterval,
  storedInterval,
  type SpokenInterval,
  type StoredInterval,
} from "@restoration/core/maintenance/interval";
import { everyDays, everyMonths, meterInterval, type Schedule } from "@restoration/core/maintenance/schedule";
import type { Day } from "@restoration/core/dates/day";
import { leadDays } from "@restoration/core/records/fields";
import * as z from "zod";
import { dayInput, dayText, numberInput, numberText, required, textInput } from "../../utils/inputs";

export interface RoutineText {
  title: string;
  kind: Schedule["kind"] | SpokenInterval["kind"];
  every: string;
  /** What `kind` and `every` stood for when the form was opened. */
  openedInterval: StoredInterval | null;
  due: string;
  meter: string;
  critical: boolean;
  notifyDaysBefore: string;
  pausesInLayUp: boolean;
  standardKey: string;
}

export type RoutineValues = { routine: Routine; due: Day | null };

const unused = z.string().transform(() => null);

/** An interval that is left empty makes a one-off, as the simple form promises. */
function scheduleOf(
  kind: RoutineText["kind"],
  every: number | null,
  openedInterval: StoredInterval | null,
  due: Day | null,
  meter: number | null,
): Schedule {
  const byMeter = meter === null ? {} : { meter };
  if (kind === "yearly" && due) return { kind, on: due.slice(5), ...byMeter };
  return kind === "once" || kind === "yearly" || every === null
    ? { kind: "once", ...byMeter }
    : { ...storedInterval({ kind, every }, openedInterval), ...byMeter };
}

/** A standard list's activity always repeats, and has a date only if it is yearly. */
export function routineFormSchema(isTemplate: boolean): z.ZodType<RoutineValues, RoutineText> {
  const withKind = <Kind extends RoutineText["kind"]>(kind: Kind, every: z.ZodType<number | null, string>) =>
    z.object({
      title: textInput(routineShape.title),
      kind: z.literal(kind),
      every,
      openedInterval: z.custom<StoredInterval | null>(),
      due: isTemplate && kind !== "yearly" ? unused : required(dayInput),
      meter: numberInput(meterInterval),
      critical: z.boolean(),
      notifyDaysBefore: numberInput(leadDays),
      pausesInLayUp: z.boolean(),
      standardKey: z.string(),
    });
  const interval = (rule: typeof everyDays) => (isTemplate ? required(numberInput(rule)) : numberInput(rule));
  return z
    .discriminatedUnion("kind", [
      withKind("days", interval(everyDays)),
      withKind("weeks", interval(everyWeeks)),
      withKind("months", interval(everyMonths)),
      withKind("years", interval(everyYears)),
      withKind("monthEnd", interval(everyMonths)),
      withKind("yearly", unused),
      withKind("once", unused),
    ])
    .transform(({ kind, every, openedInterval, due, meter, ...rest }, { issues }): RoutineValues => {
      const schedule = scheduleOf(kind, every, openedInterval, due, meter);
      const input = rest.notifyDaysBefore;
      const params = noticeProblem(input, schedule);
      if (params) issues.push({ code: "custom", path: ["notifyDaysBefore"], params, input });
      return { routine: { ...rest, schedule }, due };
    });
}

export function routineText(routine?: Routine, due?: Day | null): RoutineText {
  const schedule = routine?.schedule;
  const openedInterval =
    schedule && "every" in schedule ? { kind: schedule.kind, every: schedule.every } : null;
  const spoken = openedInterval && spokenInterval(openedInterval);
  return {
    title: routine?.title ?? "",
    kind: spoken?.kind ?? schedule?.kind ?? "days",
    every: numberText(spoken?.every),
    openedInterval,
    due: dayText(due),
    meter: numberText(schedule?.meter),
    critical: routine?.critical ?? false,
    notifyDaysBefore: numberText(routine && routineOf(routine).notifyDaysBefore),
    pausesInLayUp: routine?.pausesInLayUp ?? false,
    standardKey: routine?.standardKey ?? "",
  };
}
