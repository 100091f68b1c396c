import { refreshToday } from "../hooks/useToday";

const CACHE_SIZE = 32;
const SPAN_MS = 19 * 86_400_000;

/** Follows Hermes's DateCache: a miss that shows another standard offset empties the cache at the next call. */
function cacheOffsetsLikeHermes(phone) {
  const daylightSavingBySpan = new Map();
  let standard;
  let needsReset = true;
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function () {
    if (needsReset) {
      daylightSavingBySpan.clear();
      standard = phone.standard;
    }
    const span = Math.floor(this.getTime() / SPAN_MS);
    const cached = daylightSavingBySpan.get(span);
    needsReset = cached === undefined && standard !== phone.standard;
    daylightSavingBySpan.delete(span);
    daylightSavingBySpan.set(span, cached ?? phone.daylightSaving);
    if (daylightSavingBySpan.size > CACHE_SIZE)
      daylightSavingBySpan.delete([...daylightSavingBySpan.keys()][0]);
    return standard - daylightSavingBySpan.get(span);
  });
}

test("the app follows the phone from Los Angeles to Denver, and on to Phoenix, which differs only in daylight saving", () => {
  const phone = { standard: 480, daylightSaving: 60 };
  cacheOffsetsLikeHermes(phone);
  const offsets = [new Date().getTimezoneOffset()];
  for (const move of [{ standard: 420 }, { daylightSaving: 0 }]) {
    Object.assign(phone, move);
    expect(new Date().getTimezoneOffset()).toBe(offsets.at(-1));
    refreshToday();
    offsets.push(new Date().getTimezoneOffset());
  }
  expect(offsets).toEqual([420, 360, 420]);
});
