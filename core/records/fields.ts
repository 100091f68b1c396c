// The building blocks of record schemas. They check values and never rewrite them.
import * as z from "zod";
import { isDay, isLooseDay } from "../dates/day";
import { failsAs } from "./problem";

export const LINE_LIMIT = 200;
export const LONG_TEXT_LIMIT = 100_000;

export const recordId = z.uuid();
export const day = z.string().refine(isDay, failsAs("bad_date"));
export const looseDay = z.string().refine(isLooseDay, failsAs("bad_date"));
export const line = z.string().max(LINE_LIMIT).default("");
export const longText = z.string().max(LONG_TEXT_LIMIT).default("");
export const flag = z.boolean().default(false);
export const meterReading = z.number().min(0).max(99_999_999);
export const leadDays = z.int().min(0).max(60);

export const requiredText = (limit = LINE_LIMIT): z.ZodString =>
  z
    .string()
    .max(limit)
    .refine((text) => text.trim() !== "", failsAs("required"));

export const orNull = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);
