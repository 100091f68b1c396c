import { addDays } from "@restoration/core/dates/day";
import { dayLayoutOf, toTypedDay } from "@restoration/core/dates/typedDay";
import { formatWithMask } from "react-native-mask-input";
import { dayMask } from "./dayMask";

const US = dayLayoutOf("11/22/2033");

const pasted = (text, layout) => formatWithMask({ text, mask: dayMask(text, layout) }).masked;
const keyed = (keys, layout) => [...keys].reduce((text, key) => pasted(text + key, layout), "");

test.each([
  ["01062027", "01/06/2027"],
  ["1/6/2027", "1/6/2027"],
  ["1.6.2027", "1/6/2027"],
  ["6/30/27", "6/30/27"],
  ["3/20/10", "3/20/10"],
  ["2027-01-06", "2027-01-06"],
  ["19650501", "1965-05-01"],
  ["061938", "06/1938"],
  ["3/2010", "3/2010"],
  ["1965", "1965"],
  ["March 1961", "March 1961"],
  ["2012", "2012"],
  ["1206", "12/06"],
])("%s shows as %s, whether typed or pasted", (text, shown) => {
  expect([keyed(text, US), pasted(text, US)]).toEqual([shown, shown]);
});

test.each(["11/22/2033", "22.11.2033", "22-11-2033", "2033/11/22"])(
  "where a date is written %s, every day, month and year can be typed, also on a keypad of digits",
  (sample) => {
    const layout = dayLayoutOf(sample);
    const days = Array.from({ length: 731 }, (_, index) => addDays("1999-01-01", index));
    for (const day of new Set(days.flatMap((day) => [day, day.slice(0, 7), day.slice(0, 4)]))) {
      const text = toTypedDay(day, layout);
      expect([keyed(text, layout), keyed(text.replace(/\D/g, ""), layout)]).toEqual([text, text]);
    }
  },
);
