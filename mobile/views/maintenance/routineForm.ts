// The text of an activity's form, shared with the standard lists, and how it becomes a routine.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import {
  noticeProblem,
  routineOf,
  routineShape,
  type Activity,
  type Routine,
} from "@restoration/core/maintenance/activity";
import {
  everyWeeks,
  everyYears,
  spokenInterval,
  storedInterval,
  type SpokenInterval,
  type StoredInterval,
} from "@restoration/core/maintenance/interval";
import { unpausedJobOf } from "@restoration/core/maintenance/job";
import { everyDays, everyMonths, meterInterval, type Schedule } from "@restoration/core/maintenance/schedule";
import type { Day } from "@restoration/core/dates/day";
import { UNREAD_METER } from "@restoration/core/meters/meter";
import { meterIdOf, storedMeterId } from "@restoration/core/meters/reading";
import { meterUnit, type MeterUnit } from "@restoration/core/meters/units";
import { leadDays } from "@restoration/core/records/fields";
import * as z from "zod";
import { withRules } from "../../utils/formRules";
import { dayInput, dayText, numberInput, numberText, required, textInput } from "../../utils/inputs";
import { usualMeterUnit } from "../../utils/meterWords";

export interface RoutineText {
  title: string;
  kind: Schedule["kind"] | SpokenInterval["kind"];
  every: string;
  /** What `kind` and `every` stood for when the form was opened. */
  openedInterval: StoredInterval | null;
  due: string;
  meter: string;
  meterId: string;
  meterUnit: MeterUnit | null;
  critical: boolean;
  notifyDaysBefore: string;
  pausesInLayUp: boolean;
  standardKey: string;
}

export type RoutineValues = { routine: Routine; due: Day | null };

const unused = z.string().transform(() => null);

/** An interval that is left empty makes a one-off, as the simple form promises. With no date either, a meter counts alone. */
function scheduleOf(
  kind: RoutineText["kind"],
  every: number | null,
  openedInterval: StoredInterval | null,
  due: Day | null,
  byMeter: { meter: number; meterId?: string; meterUnit?: MeterUnit } | null,
): Schedule {
  if (byMeter && every === null && !due) return { kind: "meter", ...byMeter };
  if (kind === "yearly" && due) return { kind, on: due.slice(5), ...byMeter };
  return kind === "once" || kind === "yearly" || kind === "meter" || every === null
    ? { kind: "once", ...byMeter }
    : { ...storedInterval({ kind, every }, openedInterval), ...byMeter };
}

function lacksDueDate(
  isTemplate: boolean,
  kind: RoutineText["kind"],
  { due, every, meter }: { due?: Day | null; every?: number | null; meter?: number | null },
): boolean {
  if (due !== null || kind === "meter") return false;
  const isByMeterAlone = kind !== "once" && every === null && meter !== null;
  return kind === "yearly" || !(isTemplate || isByMeterAlone);
}

/** A standard list's activity always repeats, and has a date only if it is yearly. */
export function routineFormSchema(isTemplate: boolean): z.ZodType<RoutineValues, RoutineText> {
  const withKind = <Kind extends RoutineText["kind"]>(kind: Kind, every: z.ZodType<number | null, string>) =>
    withRules(
      z.object({
        title: textInput(routineShape.title),
        kind: z.literal(kind),
        every,
        openedInterval: z.custom<StoredInterval | null>(),
        due: kind === "meter" || (isTemplate && kind !== "yearly") ? unused : dayInput,
        meter: kind === "meter" ? required(numberInput(meterInterval)) : numberInput(meterInterval),
        meterId: z.string(),
        meterUnit: meterUnit.nullable(),
        critical: z.boolean(),
        notifyDaysBefore: numberInput(leadDays),
        pausesInLayUp: z.boolean(),
        standardKey: z.string(),
      }),
      (read) => (lacksDueDate(isTemplate, kind, read) ? [{ field: "due", code: "required" }] : []),
    );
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
      withKind("meter", unused),
    ])
    .transform(
      (
        { kind, every, openedInterval, due, meter, meterId, meterUnit: unit, ...rest },
        { issues },
      ): RoutineValues => {
        const byMeter =
          meter === null ? null : { meter, meterId: storedMeterId(meterId), meterUnit: unit ?? undefined };
        const schedule = scheduleOf(kind, every, openedInterval, due, byMeter);
        const input = rest.notifyDaysBefore;
        const params = noticeProblem(input, schedule);
        if (params) issues.push({ code: "custom", path: ["notifyDaysBefore"], params, input });
        return { routine: { ...rest, schedule }, due };
      },
    );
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
    meterId: meterIdOf(schedule ?? {}),
    meterUnit: schedule?.meterUnit ?? null,
    critical: routine?.critical ?? false,
    notifyDaysBefore: numberText(routine && routineOf(routine).notifyDaysBefore),
    pausesInLayUp: routine?.pausesInLayUp ?? false,
    standardKey: routine?.standardKey ?? "",
  };
}

/** An activity's form shows its meter interval in the unit that its meter has now. */
export function activityText(details: AssetDetails, activity?: Activity): RoutineText {
  const job = activity && unpausedJobOf(details, activity);
  const text = routineText(
    activity && { ...activity, schedule: job?.schedule ?? activity.schedule },
    job?.due,
  );
  const [first = UNREAD_METER] = details.meters;
  return {
    ...text,
    meterId: activity?.schedule.meterId ?? first.id,
    meterUnit: text.meterUnit ?? first.unit ?? usualMeterUnit(details.asset.type),
  };
}
