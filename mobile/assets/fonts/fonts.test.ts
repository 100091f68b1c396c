import { readFileSync } from "node:fs";
import { FONT } from "../../constants/theme";

test.each(Object.values(FONT))("%s has no contextual alternates, which would draw 19x4 as 19×4", (name) => {
  const font = readFileSync(`${__dirname}/${name}.ttf`);
  expect([font.includes("kern"), font.includes("calt")]).toEqual([true, false]);
});
