import { expect, test } from "vitest";
import { fileNameFrom } from "./fileName";
import { fold } from "./fold";

test("folding is blind to case, accents and punctuation, in any script", () => {
  expect(["Citroën DS-21", "Straße Øresund", "Москвич 408", "本田 №5"].map(fold)).toEqual([
    "citroends21",
    "strasseoresund",
    "москвич408",
    "本田no5",
  ]);
});

test("a file name cannot leave its folder, or be one that a system refuses", () => {
  expect(
    ["../../etc/passwd", "a:b*c?", "CON", " . ", "Göttin"].map((words) => fileNameFrom(words, "file")),
  ).toEqual(["etc passwd", "a b c", "file", "file", "Göttin"]);
});
