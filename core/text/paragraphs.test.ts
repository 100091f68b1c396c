import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeParagraphs, paragraphsOnlyIn } from "./paragraphs";

// Each letter is a paragraph, and a capital is its edit.
const CASES = [
  ["different paragraphs", "a b c", "A b c", "a b C", "A b C"],
  ["neighbouring paragraphs", "a b", "A b", "a B", "A B"],
  ["the same paragraph", "a b c", "a X c", "a Y c", "a Y c"],
  ["both add at the end", "a", "a x", "a y", "a x y"],
  ["one adds after what the other edits", "a b", "a b x", "a B", "a B x"],
  ["one adds before what the other edits", "a b", "a B", "a x b", "a x B"],
  ["both add the same", "a", "a x", "a x y", "a x y"],
  ["the older deletes another paragraph", "a b c", "b c", "a b C", "b C"],
  ["the older deletes what the newer edits", "a b c", "a c", "a B c", "a B c"],
  ["both write the first text", "", "x", "y", "y"],
];

test.each(CASES)("%s", (_, ...texts) => {
  for (const gap of ["\n", "\n\n"]) {
    const [base, older, newer, merged] = texts.map((text) => text.replaceAll(" ", gap));
    expect(mergeParagraphs({ base, older, newer })).toBe(merged);
  }
});

test("Windows line ends in the base are no edit", () => {
  expect(mergeParagraphs({ base: "a\r\nb\r\n", older: "A\nb", newer: "a\nB" })).toBe("A\nB");
});

test("a merge has all that the newer edit added or that both kept, and invents nothing", () => {
  const text = fc
    .array(fc.constantFrom("", ..."abcdefgh"), { maxLength: 8 })
    .map((lines) => lines.join("\n"));
  const property = fc.property(text, text, text, (base, older, newer) => {
    const merged = mergeParagraphs({ base, older, newer });
    const removedByOlder = paragraphsOnlyIn(base, [older]);
    expect(paragraphsOnlyIn(newer, [removedByOlder, merged])).toBe("");
    expect(paragraphsOnlyIn(merged, [base, older, newer])).toBe("");
  });
  fc.assert(property, { seed: 14, numRuns: 1000 });
});
