import "../../locales/activate";
import { turnAfter } from "@restoration/core/maintenance/schedule";
import { scheduleWords } from "../../utils/jobWords";
import { routineFormSchema, routineText } from "./routineForm";

const savedSchedule = (schedule, typed) =>
  routineFormSchema(false).parse({ ...routineText({ title: "Oil", schedule }, "2027-06-01"), ...typed })
    .routine.schedule;

test.each([
  ["90", "days", "Every 90 days", "2027-04-06"],
  ["1", "weeks", "Weekly", "2027-01-13"],
  ["3", "weeks", "Every 3 weeks", "2027-01-27"],
  ["30", "days", "Monthly", "2027-02-05"],
  ["1", "months", "Monthly", "2027-02-06"],
  ["18", "months", "Every 18 months", "2028-07-06"],
  ["1", "years", "Yearly", "2028-01-06"],
  ["2", "years", "Every 2 years", "2029-01-06"],
  ["730", "days", "Every 2 years", "2029-01-05"],
])("%s %s reads as %s, and comes round on %s", (every, kind, words, next) => {
  const schedule = savedSchedule({ kind: "once" }, { kind, every });
  expect([scheduleWords(schedule, null), turnAfter(schedule, "2027-01-06")]).toEqual([words, next]);
});

test.each(["days", "months", "monthEnd"])(
  "an interval in %s is kept when only the date is edited",
  (kind) => {
    for (const every of [1, 7, 12, 21, 24, 30, 90, 180, 365, 730]) {
      expect(savedSchedule({ kind, every }, { due: "07/01/2027" })).toEqual({ kind, every });
    }
  },
);
