// The export's folder of refused work. It is kept apart, so that the tables hold only what the account does.
import { fieldsWrittenBy } from "../records/ops";
import { addressOf, type Address } from "../records/record";
import { attachmentsAddedBy, nameIn, type Descriptions, type RefusedWork } from "../sync/refusedWork";
import { fileNameFrom } from "../text/fileName";
import type { ExportPlan } from "./exportPlan";
import { withPaths } from "./filePaths";

export function planRefusedExport(groups: RefusedWork[], textOf: (work: RefusedWork) => string): ExportPlan {
  if (!groups.length) return { tables: [], files: [] };
  const descriptions: Descriptions = {};
  for (const group of groups) Object.assign(descriptions, group.descriptions);

  const folderOf = ({ assetId, projectId }: Address): string => {
    const assetFolder = `not-saved/files/${fileNameFrom(nameIn(descriptions, assetId), "asset")}`;
    return projectId
      ? `${assetFolder}/${fileNameFrom(nameIn(descriptions, projectId), "project")}`
      : assetFolder;
  };
  const files = withPaths(
    groups.flatMap(({ ops }) => attachmentsAddedBy(ops, descriptions)),
    folderOf,
  );
  const paths = new Map(files.map(({ attachment, path }) => [attachment.id, path]));
  const changes = groups.flatMap(({ ops, refusal }) =>
    ops.map((op) => ({
      op: op.op,
      ...addressOf(op),
      asset: nameIn(descriptions, op.assetId),
      project: nameIn(descriptions, op.projectId),
      refusal: refusal.code,
      fields: fieldsWrittenBy(op),
      file: paths.get(op.id),
    })),
  );
  const tables = [
    { path: "not-saved/changes.txt", text: () => groups.map(textOf).join("\n\n\n") },
    { path: "not-saved/changes.json", text: () => JSON.stringify(changes, null, 1) },
  ];
  return { tables, files };
}
