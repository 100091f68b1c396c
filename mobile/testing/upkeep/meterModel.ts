// A meter as it really is, which the app only ever hears of through readings, and a second reading of the meter rules.
import { plusDays } from "../reminderOracle";
import { daysFrom, later, plusMonths } from "./calendar";

const RESTARTS = {
  wentRound: { oldValue: 100_000, newValue: 0 },
  replaced: { oldValue: 61_000, newValue: 12_400 },
};

/** It rises by `perDay`, and on the eve of `restartsOn` it goes round or is replaced. */
export class Dial {
  constructor(
    readonly id,
    readonly perDay,
    readonly restart,
    readonly restartsOn,
  ) {}

  /** As its owner would tell of it. */
  get restartFigures() {
    return { ...RESTARTS[this.restart], date: plusDays(this.restartsOn, -1) };
  }

  totalOn(day, partOfDay = 0) {
    return this.restartFigures.oldValue + (daysFrom(this.restartsOn, day) + partOfDay) * this.perDay;
  }

  showsOn(day, partOfDay = 0) {
    const { oldValue, newValue } = this.restartFigures;
    return this.totalOn(day, partOfDay) - (day < this.restartsOn ? 0 : oldValue - newValue);
  }
}

/** Where a job stands that counts `interval` from `start`. `readDays` are in order. */
export function countByMeter({ dial, readDays, interval, start }) {
  const distance = (day) => Math.abs(daysFrom(start, day));
  const [from] = readDays.toSorted((one, other) => distance(one) - distance(other));
  if (!from) return {};
  const usedBy = (day) => dial.totalOn(day) - dial.totalOn(from);
  return {
    left: interval - usedBy(readDays.at(-1)),
    isAbout: from !== start,
    nearedOn: readDays.find((day) => usedBy(day) >= interval - interval / 10),
    passedOn: readDays.find((day) => usedBy(day) > interval),
  };
}

/** When a job by meter alone, with `left` to go, is expected, and when it first asks for a reading. */
export function expectedByMeter({ dial, readDays, interval, start }, left) {
  const lastKnown = later(start, readDays.at(-1));
  if (!readDays.length || plusMonths(readDays[0], 1) > readDays.at(-1))
    return { notice: plusMonths(lastKnown, 3), due: plusMonths(lastKnown, 3) };
  const dayAfterUsing = (amount) => plusDays(lastKnown, Math.ceil(amount / dial.perDay));
  return { notice: dayAfterUsing(Math.max(left - interval / 10, left / 2)), due: dayAfterUsing(left) };
}
