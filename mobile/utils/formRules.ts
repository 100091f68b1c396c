// Brings the rules of a record's kind into its form.
import type { FieldProblem } from "@restoration/core/records/problem";
import type * as z from "zod";

/** `problemsIn` gets the fields that could be read, so that a broken rule shows together with the others' faults. */
export function withRules<Form extends z.ZodObject>(
  form: Form,
  problemsIn: (read: Partial<z.output<Form>>) => FieldProblem[],
): Form {
  return form.superRefine(
    (values, context) => {
      const unread = new Set(context.issues.map(({ path }) => path?.[0]));
      const read = Object.entries(values).filter(([field]) => !unread.has(field));
      for (const { field, ...params } of problemsIn(Object.fromEntries(read) as Partial<z.output<Form>>)) {
        if (!unread.has(field)) context.addIssue({ code: "custom", path: [field], params });
      }
    },
    { when: () => true },
  );
}
