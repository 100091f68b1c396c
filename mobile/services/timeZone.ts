// Hermes caches the time zone, and React Native never tells it of a new one (facebook/hermes#1751). It asks the system
// only about a date outside the 32 spans that it remembers, and starts afresh if the answer shows another zone.
const MORE_THAN_HERMES_REMEMBERS = 40;

/** Makes `Date` follow the zone that the phone is in now. */
export function refreshTimeZone(): void {
  for (let index = 1; index <= MORE_THAN_HERMES_REMEMBERS; index++)
    new Date(Date.UTC(1970 + index, 0)).getTimezoneOffset();
  new Date().getTimezoneOffset();
}
