// Why a change was refused, and what the user had typed into it.
import { t } from "@lingui/core/macro";
import { money } from "@restoration/core/money/money";
import { fieldsWrittenBy, type Op } from "@restoration/core/records/ops";
import type { Refusal } from "@restoration/core/sync/contract";
import { fieldProblemWords } from "../../utils/failureWords";
import { fieldLabels } from "../../utils/fieldWords";
import { formatMoney } from "../../utils/format";

export function refusalWords({ code, problem }: Refusal): string {
  switch (code) {
    case "asset_limit":
      return t`Your plan has no room for another asset. Upgrade, or archive one and retry.`;
    case "photo_limit":
      return t`That album already holds 500 photos.`;
    case "deleted":
      return t`What you were editing has been deleted on another phone.`;
    case "not_found":
      return t`It belongs to something that the server does not have.`;
    case "forbidden":
      return t`You may not, or may no longer, make this change.`;
    case "too_large":
      return t`It is larger than the server accepts.`;
    case "invalid":
      return problem ? fieldProblemWords(problem) : t`The server did not understand it.`;
  }
}

function valueWords(value: unknown): string {
  const amount = money.safeParse(value).data;
  return amount
    ? formatMoney(amount)
    : typeof value === "string" || typeof value === "number"
      ? String(value)
      : "";
}

/** One line for each field that has a name and a value. Seeded activities and components were not typed, and are left out. */
export function typedLines(ops: Op[]): string[] {
  const labels: Record<string, string | undefined> = fieldLabels();
  const isSeeded = (op: Op): boolean =>
    op.op === "create" && ["asset activity", "project component"].includes(`${ops[0]?.kind} ${op.kind}`);
  return ops
    .flatMap((op) => (isSeeded(op) ? [] : Object.entries(fieldsWrittenBy(op))))
    .filter(([field, value]) => labels[field] && valueWords(value))
    .map(([field, value]) => `${labels[field]}: ${valueWords(value)}`);
}
