// A fact of the owner's own, such as an engine number. Each is a record, so two phones can both add one.
import * as z from "zod";
import { flag, requiredText } from "../records/fields";
import { defineKind, type FieldsOf, type Item } from "../records/kind";

export const factKind = defineKind({
  name: "fact",
  parents: ["asset"],
  longTexts: ["value"],
  shape: {
    label: requiredText(80),
    value: requiredText(2000),
    sortOrder: z.int().default(0),
    isPublic: flag,
  },
});
export type Fact = Item<typeof factKind>;
export type FactFields = Pick<FieldsOf<typeof factKind>, "label" | "value">;
