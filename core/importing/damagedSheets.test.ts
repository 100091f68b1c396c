import { expect, test } from "vitest";
import { randomFrom } from "../testing/builders";
import { damaged, OUTSIZED, SOUND_TEXT, SOUND_WORKBOOK, withDamagedPart } from "../testing/damagedSheets";
import { previewAssets } from "../testing/sheets";
import { SheetError } from "./limits";

const SEED = Number(process.env.SHEET_SEED ?? 20270106);
const COUNT = Number(process.env.SHEET_COUNT ?? 300);

/** Undefined if the file is refused with a cause that the screens can put into words. */
const readOrRefused = (file) =>
  previewAssets(file).catch((error) => {
    expect(error).toBeInstanceOf(SheetError);
  });

test.each([
  ["zip", damaged],
  ["part", withDamagedPart],
])("a workbook with a damaged %s is refused, or reads as it did", async (_, damage) => {
  const [random, sound] = [randomFrom(SEED), await previewAssets(SOUND_WORKBOOK)];
  let refused = 0;
  for (let run = 0; run < COUNT; run++) {
    const read = await readOrRefused(damage(SOUND_WORKBOOK, random));
    if (read) expect(read, `run ${run}`).toEqual(sound);
    else refused++;
  }
  expect(refused).toBeGreaterThan(COUNT / 3);
});

test("damaged text is refused, or still gives the rows that were not touched", async () => {
  const random = randomFrom(SEED);
  for (let run = 0; run < COUNT; run++) {
    const file = damaged(SOUND_TEXT, random);
    const text = Buffer.from(file).toString("latin1");
    const read = await readOrRefused(file);
    if (!read || !text.startsWith("Name,Value\n")) continue;
    const untouched = text.match(/^"Tourer \d+","..1,000"$/gm) ?? [];
    expect(read.assets.length + read.problems.length, `run ${run}`).toBeGreaterThanOrEqual(
      untouched.length - 1,
    );
  }
});

test.each(Object.entries(OUTSIZED))("%s", async (_, [make, code]) => {
  const outcome = await previewAssets(make()).then(
    ({ assets }) => assets.length,
    (error) => error.code,
  );
  expect(outcome).toBe(code ?? 1);
});
