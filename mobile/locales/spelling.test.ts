// The source is American. The British catalogue holds only what differs, so nothing else says when the two drift apart.
import { readFileSync } from "node:fs";

const AMERICAN =
  /\b(tires?|winterize|labor|kilometers|license|recognize|canceled|colors?|airplanes?|catalog)\b/i;
const BRITISH =
  /\b(tyres?|winterise|labour|kilometres|licence|recognise|cancelled|colours?|aeroplanes?|catalogue)\b/i;

const linesIn = (file, keyword) =>
  [...readFileSync(`${__dirname}/${file}`, "utf8").matchAll(new RegExp(`^${keyword} "(.+)"$`, "gm"))].map(
    ([, text]) => text,
  );

const source = linesIn("messages.pot", "msgid");
const changed = linesIn("changes/en-GB.po", "msgid");

test("the source has no British spelling", () => {
  expect(source.length).toBeGreaterThan(1000);
  expect(source.filter((message) => BRITISH.test(message))).toEqual([]);
});

test("each American spelling has its British one", () => {
  expect(source.filter((message) => AMERICAN.test(message) && !changed.includes(message))).toEqual([]);
  expect(linesIn("changes/en-GB.po", "msgstr").filter((message) => AMERICAN.test(message))).toEqual([]);
});

test("each British message still has its source", () =>
  expect(changed.filter((message) => !source.includes(message))).toEqual([]));
