// Why a change was refused, and what the user had typed into it.
import { t } from "@lingui/core/macro";
import { kindNamed } from "@restoration/core/records/kinds";
import { fieldsWrittenBy, type Op } from "@restoration/core/records/ops";
import type { FieldValues } from "@restoration/core/records/record";
import type { Refusal } from "@restoration/core/sync/contract";
import { nameIn, recordAfter, type Descriptions, type RefusedWork } from "@restoration/core/sync/refusedWork";
import { fieldProblemWords } from "../../utils/failureWords";
import { fieldLabel, fieldLabels } from "../../utils/fieldWords";
import { dotted, formatMoney } from "../../utils/format";
import { countWords, kindLabel, titleIn } from "../../utils/recordWords";
import { WORDING_BY_KIND, type WordingContext } from "./fieldWording";

export function refusalWords({ code, problem }: Refusal): string {
  switch (code) {
    case "asset_limit":
      return t`Your plan has no room for another asset. Upgrade, or archive one and retry.`;
    case "photo_limit":
      return t`That album already holds 500 photos.`;
    case "deleted":
      return t`What you were working on has been deleted for good.`;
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

function referenceWords(description: FieldValues | undefined): string {
  if (!description) return t`No longer known`;
  return description.isUser ? t`You` : titleIn(description) || t`Untitled`;
}

function contextOf(op: Op, descriptions: Descriptions): WordingContext {
  const currency = descriptions[op.projectId ?? ""]?.currency as string | undefined;
  return {
    labels: fieldLabels(),
    fields: recordAfter(op, descriptions).fields,
    amountOf: (hundredths) =>
      currency ? formatMoney({ hundredths, currency }) : (hundredths / 100).toFixed(2),
    titleOf: (id) => referenceWords(descriptions[id]),
  };
}

const isBlank = (value: unknown): boolean =>
  value === null || value === "" || (Array.isArray(value) && !value.length);

/** One line for each field that `op` writes, in the order of its form. */
export function fieldLines(op: Op, descriptions: Descriptions, omitted: string[] = []): string[] {
  const written = fieldsWrittenBy(op);
  const wording = WORDING_BY_KIND[op.kind]?.(contextOf(op, descriptions)) ?? {};
  const shown = Object.keys({ ...wording, ...written }).filter(
    (field) => field in written && wording[field] !== null && !omitted.includes(field),
  );
  return shown.flatMap((field) => {
    const value = written[field];
    const [label = fieldLabel(field), format] = wording[field] ?? [];
    if (isBlank(value)) return op.op === "edit" ? t`${label}: (cleared)` : [];
    // It may have been refused because this value is not valid.
    const isValid = kindNamed(op.kind)?.shape[field]?.safeParse(value).success;
    return `${label}: ${format && isValid ? format(value as never) : JSON.stringify(value)}`;
  });
}

/** "Rebuild · Part" for a new record, and "Rebuild · Part changed · Piston" for an edit. */
export function opHeading(op: Op, descriptions: Descriptions): string {
  const project = op.projectId !== op.id && nameIn(descriptions, op.projectId);
  const kind = kindLabel(recordAfter(op, descriptions));
  if (op.op === "create") return dotted(project, kind);
  const action = { edit: t`${kind} changed`, delete: t`${kind} deleted`, restore: t`${kind} restored` };
  return dotted(project, action[op.op], titleIn(descriptions[op.id] ?? {}));
}

export function assetNames({ ops, descriptions }: RefusedWork): string {
  const assetIds = new Set(ops.flatMap(({ assetId }) => assetId ?? []));
  const names = [...assetIds].map(
    (id) => nameIn(descriptions, id) || t`An asset that is no longer on this phone`,
  );
  return names.join(", ") || t`Your account`;
}

/** "30 logbook entries, 30 photos". Empty if nothing was added. */
export const addedWords = ({ ops, descriptions }: RefusedWork): string =>
  countWords(ops.filter(({ op }) => op === "create").map((op) => recordAfter(op, descriptions)));

/** All that its card says, to copy or to export. */
export function refusedWorkText(work: RefusedWork): string {
  const { refusal, ops, descriptions } = work;
  const records = ops.map((op) => [opHeading(op, descriptions), ...fieldLines(op, descriptions)]);
  return [[assetNames(work), refusalWords(refusal)], ...records]
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
