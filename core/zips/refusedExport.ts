// The export's folder of refused work. It is kept apart, so that the tables hold only what the account does.
import { fieldsWrittenBy } from "../records/ops";
import { addressOf, type Address } from "../records/record";
import { attachmentsAddedBy, nameIn, type Descriptions, type RefusedWork } from "../sync/refusedWork";
import type { ZipPlan } from "./exportPlan";
import { loosePaths, zipNameFrom } from "./filePaths";
import { REFUSED_FOLDER } from "./format";

export function planRefusedExport(
  groups: RefusedWork[],
  textOf: (work: RefusedWork) => string,
): Omit<ZipPlan, "assets"> {
  if (!groups.length) return { tables: [], files: [] };
  const descriptions: Descriptions = {};
  for (const group of groups) Object.assign(descriptions, group.descriptions);

  const folderOf = ({ assetId, projectId }: Address): string => {
    const assetFolder = `${REFUSED_FOLDER}files/${zipNameFrom(nameIn(descriptions, assetId), "asset")}`;
    return projectId
      ? `${assetFolder}/${zipNameFrom(nameIn(descriptions, projectId), "project")}`
      : assetFolder;
  };
  const files = loosePaths(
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
    { path: `${REFUSED_FOLDER}changes.txt`, text: () => groups.map(textOf).join("\n\n\n") },
    { path: `${REFUSED_FOLDER}changes.json`, text: () => JSON.stringify(changes, null, 1) },
  ];
  return { tables, files };
}
