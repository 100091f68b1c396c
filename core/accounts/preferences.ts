// The settings that follow a user from phone to phone.
import * as z from "zod";
import { currency } from "../money/money";
import { orNull } from "../records/fields";
import { defineKind, type FieldsOf } from "../records/kind";
import { create, IN_ACCOUNT, type Op } from "../records/ops";

export const preferencesKind = defineKind({
  name: "preferences",
  parents: ["account"],
  shape: {
    /** Null until chosen; the phone's own currency stands in. */
    currency: orNull(currency),
    reminderHour: z.int().min(0).max(23).default(9),
    mailsDeadlines: z.boolean().default(true),
  },
});
export type Preferences = FieldsOf<typeof preferencesKind>;

/** Derived, so that two phones write to one record. */
export const preferencesIdOf = (userId: string): string => `${userId}:preferences`;

/** A create merges like an edit when the record already exists. */
export const setPreferences = (userId: string, patch: Partial<Preferences>): Op[] => [
  create(preferencesKind, preferencesIdOf(userId), IN_ACCOUNT, patch),
];
