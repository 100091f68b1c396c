// A restoration or a build. All of its amounts are hundredths of its one currency.
import * as z from "zod";
import { currency, hundredths } from "../money/money";
import { day, orNull, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import type { RecordRule } from "../records/rules";

export const PROJECT_STATUSES = ["planning", "active", "paused", "done"] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

const endFollowsStart: RecordRule = {
  field: "endDate",
  alsoGuards: ["startDate"],
  problemIn: ({ startDate, endDate }) =>
    startDate && endDate && endDate < startDate ? { code: "before_start" } : null,
};

export const projectKind = defineKind({
  name: "project",
  parents: ["asset"],
  contributor: "read",
  rules: [endFollowsStart],
  shape: {
    name: requiredText(80),
    status: z.enum(PROJECT_STATUSES).default("planning"),
    startDate: orNull(day),
    endDate: orNull(day),
    currency,
  },
});
export type Project = Item<typeof projectKind>;

export const componentKind = defineKind({
  name: "component",
  parents: ["project"],
  contributor: "read",
  amounts: ["budgeted"],
  shape: { name: requiredText(80), budgeted: hundredths.default(0), sortOrder: z.number().default(0) },
});
export type Component = Item<typeof componentKind>;
