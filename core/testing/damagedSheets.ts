// Files that have been through bad downloads, worn memory sticks and the wrong program.
import { strToU8, unzipSync, zipSync } from "fflate";
import { workbookOf } from "./workbooks";

const NAMES = Array.from({ length: 40 }, (_, index) => `Tourer ${index}`);
const CELLS = Object.fromEntries([
  ...Object.entries({ A1: "Name", B1: "Value" }),
  ...NAMES.flatMap((name, index) => [
    [`A${index + 2}`, name],
    [`B${index + 2}`, [1000 + index, "[$£-809]#,##0"]],
  ]),
]);

export const SOUND_WORKBOOK = workbookOf(CELLS);
export const SOUND_TEXT = strToU8(["Name,Value", ...NAMES.map((name) => `"${name}","£1,000"`)].join("\n"));

const noise = (random, length) => Uint8Array.from({ length }, () => random.below(256));

export function damaged(bytes, random) {
  const at = random.below(bytes.length);
  const spliced = (count, inserted) =>
    Uint8Array.from([...bytes.slice(0, at), ...inserted, ...bytes.slice(at + count)]);
  return random.pick([
    () => bytes.slice(0, at),
    () => spliced(1, [bytes[at] ^ (1 << random.below(8))]),
    () => spliced(4, [255, 255, 255, 127]),
    () => spliced(64, new Uint8Array(64)),
    () => spliced(32, noise(random, 32)),
    () => spliced(0, noise(random, 1 + random.below(50))),
    () => spliced(1 + random.below(200), []),
  ])();
}

/** The zip is sound, and one of its parts is cut short or missing. */
export function withDamagedPart(zip, random) {
  const parts = unzipSync(zip);
  const name = random.pick(Object.keys(parts));
  if (random.chance(0.3)) delete parts[name];
  else parts[name] = parts[name].slice(0, random.below(parts[name].length));
  return zipSync(parts);
}

const oneAssetAnd = (cells, options?) =>
  workbookOf({ A1: "Name", B1: "Make", A2: "Bess", B2: "Austin", ...cells }, options);
const MEGABYTE = 1024 * 1024;

/** Small or plain files that ask for far more than they hold. Each gives one asset, or the error named. */
export const OUTSIZED = {
  "a cell in the last row": [() => oneAssetAnd({ Z1048576: "x" })],
  "a cell in the last column": [() => oneAssetAnd({ XFD20000: "x" })],
  "a range merged to the last cell": [() => oneAssetAnd({}, { merges: ["B2:XFD1048576"] })],
  "10 MB of empty lines": [() => strToU8(`Name,Make\nBess,Austin${"\n".repeat(10_000_000)}`)],
  "10 MB of empty Windows lines": [() => strToU8(`Name,Make\r\nBess,Austin${"\r\n".repeat(5_000_000)}`)],
  "10 MB of empty cells": [() => strToU8(`Name,Make\r\nBess,Austin${"\r\n,,,,,,,,".repeat(1_000_000)}`)],
  "10 MB of rows": [() => strToU8(`Name,Make\n${"a,b\n".repeat(2_500_000)}`), "too_many_rows"],
  "10 MB in one row": [() => strToU8(`Name,Make\n${"a,".repeat(5_000_000)}`), "too_many_columns"],
  "10 MB of quotation marks": [() => strToU8(`Name,Make\n${'"a"b\n'.repeat(2_000_000)}`), "damaged_file"],
  "a zip that unpacks to 45 MB": [
    () => oneAssetAnd({}, { padding: " ".repeat(45 * MEGABYTE) }),
    "too_many_rows",
  ],
  "a zip of something else": [() => zipSync({ "word/document.xml": strToU8("<w/>") }), "not_a_sheet"],
};
