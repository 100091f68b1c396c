// Why a value was not accepted, as a code that the app and the server each put into words.
import * as z from "zod";

export const problem = z.object({
  code: z.enum([
    "required",
    "too_long",
    "too_short",
    "too_small",
    "too_large",
    "negative",
    "not_a_number",
    "not_whole",
    "too_many_decimals",
    "bad_date",
    "partial_date",
    "future_date",
    "past_date",
    "before_start",
    "bad_email",
    "bad_code",
    "unknown_field",
    "invalid",
  ]),
  limit: z.number().optional(),
});
export type Problem = z.infer<typeof problem>;
export type FieldProblem = Problem & { field: string };

/** The options that make a refinement fail with the given problem. */
export const failsAs = (code: Problem["code"], limit?: number): { params: Problem } => ({
  params: { code, limit },
});

export function problemOf(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Problem {
  switch (issue.code) {
    case "custom":
      return problem.safeParse(issue.params).data ?? { code: "invalid" };
    case "too_big":
      return { code: issue.origin === "string" ? "too_long" : "too_large", limit: Number(issue.maximum) };
    case "too_small":
      if (issue.origin === "string") return { code: "too_short", limit: Number(issue.minimum) };
      return issue.minimum === 0 ? { code: "negative" } : { code: "too_small", limit: Number(issue.minimum) };
    case "invalid_type":
      return { code: issue.expected === "int" ? "not_whole" : "invalid" };
    case "invalid_format":
      return { code: issue.format === "email" ? "bad_email" : "invalid" };
    default:
      return { code: "invalid" };
  }
}
