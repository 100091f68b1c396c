// What the lists of projects read, rebuilt whenever a project changes.
import { budgetOf, type Figures } from "@restoration/core/projects/budget";
import type { Project } from "@restoration/core/projects/project";
import type { ProjectFile } from "@restoration/core/projects/projectFile";
import { totalHours } from "@restoration/core/projects/timeLog";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { deleteRows, replaceRows } from "./sql";

export interface ProjectCard extends Pick<Project, "id" | "name" | "status" | "currency">, Figures {
  hours: number;
  /** Stored only for a project that someone else owns. A list adds it to the user's own. */
  assetName?: string;
  isShared: boolean;
}

function cardOf(file: ProjectFile): ProjectCard {
  const { id, name, status, currency } = file.project;
  const shared = { isShared: !!file.outside, assetName: file.outside?.assetName };
  return { id, name, status, currency, ...budgetOf(file).total, hours: totalHours(file.time), ...shared };
}

/** `files` maps each changed project to its file, or to null if it is gone. */
export async function writeProjectCards(
  sql: SqlDriver,
  files: Map<string, ProjectFile | null>,
): Promise<void> {
  await deleteRows(
    sql,
    "project_cards",
    "id",
    [...files].flatMap(([id, file]) => (file ? [] : [id])),
  );
  await replaceRows(
    sql,
    "project_cards",
    [...files].flatMap(([id, file]) =>
      file ? [{ id, asset_id: file.project.record.assetId, body: JSON.stringify(cardOf(file)) }] : [],
    ),
  );
}
