// The settings that follow a user from phone to phone.
import * as z from "zod";
import { currency } from "../money/money";
import { line, orNull } from "../records/fields";
import { defineKind, type FieldsOf } from "../records/kind";
import { IN_ACCOUNT, type Op } from "../records/ops";

export const preferencesKind = defineKind({
  name: "preferences",
  parents: ["account"],
  shape: {
    /** Null until chosen; the phone's own currency stands in. */
    currency: orNull(currency),
    reminderHour: z.int().min(0).max(23).default(9),
    mailsDeadlines: z.boolean().default(true),
    /** These two head the insurance schedule. */
    ownerName: line,
    ownerAddress: z.string().max(1000).default(""),
  },
});
export type Preferences = FieldsOf<typeof preferencesKind>;

/** Derived, so that two phones write to one record. */
export const preferencesIdOf = (userId: string): string => `${userId}:preferences`;

/** A create merges like an edit when the record already exists. Empty values are written too, since they clear. */
export const setPreferences = (userId: string, patch: Partial<Preferences>): Op[] => [
  { op: "create", id: preferencesIdOf(userId), kind: preferencesKind.name, ...IN_ACCOUNT, fields: patch },
];
