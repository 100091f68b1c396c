// Cells that hold one of a few known words, such as a type or a unit.
import { fold } from "../text/fold";
import type { SheetField } from "./layout";

const vocabularies = new WeakMap<SheetField, Map<string, string>>();

/** The value that a word stands for. A plural counts as its singular. */
export function meaningOf(field: SheetField | undefined, text: string): string | undefined {
  if (!field?.words) return undefined;
  const vocabulary =
    vocabularies.get(field) ??
    new Map(
      Object.entries(field.words).flatMap(([value, words]) =>
        [value, ...words.split(",")].filter(Boolean).map((word): [string, string] => [fold(word), value]),
      ),
    );
  vocabularies.set(field, vocabulary);
  const asTyped = vocabulary.get(text.toLowerCase());
  if (asTyped) return asTyped;
  const word = fold(text.replace(/^(\d)[.,]0+$/, "$1"));
  return vocabulary.get(word) ?? vocabulary.get(word.replace(/s$/, ""));
}
