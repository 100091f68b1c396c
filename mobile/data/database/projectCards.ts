// What the lists of projects read, rebuilt whenever a project changes.
import { budgetOf, type Figures } from "@restoration/core/projects/budget";
import type { Project } from "@restoration/core/projects/project";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { totalHours } from "@restoration/core/projects/timeLog";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { deleteRows, replaceRows } from "./sql";

export interface ProjectCard extends Pick<Project, "id" | "name" | "status" | "currency">, Figures {
  hours: number;
  /** Stored only for a project that someone else owns. A list adds it to the user's own. */
  assetName?: string;
  isShared: boolean;
}

function cardOf(details: ProjectDetails): ProjectCard {
  const { id, name, status, currency } = details.project;
  const shared = { isShared: !!details.outside, assetName: details.outside?.assetName };
  return {
    id,
    name,
    status,
    currency,
    ...budgetOf(details).total,
    hours: totalHours(details.time),
    ...shared,
  };
}

/** `projects` maps each changed project to its details, or to null if it is gone. */
export async function writeProjectCards(
  sql: SqlDriver,
  projects: Map<string, ProjectDetails | null>,
): Promise<void> {
  await deleteRows(
    sql,
    "project_cards",
    "id",
    [...projects].flatMap(([id, details]) => (details ? [] : [id])),
  );
  await replaceRows(
    sql,
    "project_cards",
    [...projects].flatMap(([id, details]) =>
      details
        ? [{ id, asset_id: details.project.record.assetId, body: JSON.stringify(cardOf(details)) }]
        : [],
    ),
  );
}
