// The model's own date arithmetic.
export const later = (one, other = "") => (one > other ? one : other);
export const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;
export const firstDayOf = (looseDate) => `${looseDate}-01-01`.slice(0, 10);

export function plusMonths(day, months, dayOfMonth = Number(day.slice(8))) {
  const [year, month] = day.split("-").map(Number);
  const target = new Date(Date.UTC(year, month + months, 0));
  target.setUTCDate(Math.min(dayOfMonth, target.getUTCDate()));
  return target.toISOString().slice(0, 10);
}
