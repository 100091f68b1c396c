import { dayLayoutOf } from "@restoration/core/dates/typedDay";
import { formatWithMask } from "react-native-mask-input";
import { dayMask } from "./dayMask";

test.each([
  ["01062027", "day", "01/06/2027"],
  ["1/6/2027", "day", "1/6/2027"],
  ["1.6.2027", "day", "1/6/2027"],
  ["2027-01-06", "day", "2027-01-06"],
  ["061938", "month", "06/1938"],
  ["1938", "year", "1938"],
])("%s typed to the %s shows as %s", (text, finest, shown) => {
  expect(formatWithMask({ text, mask: dayMask(text, dayLayoutOf("11/22/2033"), finest) }).masked).toBe(shown);
});
