import { assetKind } from "@restoration/core/assets/asset";
import { projectKind } from "@restoration/core/projects/project";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { OUTSIDE_FACTS } from "@restoration/core/projects/sharing";
import { KINDS } from "@restoration/core/records/kinds";
import type { StoredRecord } from "@restoration/core/records/record";
import { readProjectCards, readVendorUses } from "../../data/queries/projects";
import type { ProjectCard } from "../../data/database/projectCards";
import { useWorkspace } from "../useWorkspace";
import { useDetailsQuery, useLiveQuery } from "./liveQuery";

export type { ProjectCard };

const dependsOn = [
  assetKind,
  projectKind,
  { name: OUTSIDE_FACTS },
  ...KINDS.filter(({ parents }) => parents.includes("project")),
];

export const useProjectDetails = (id: string): ProjectDetails | null | undefined =>
  useDetailsQuery(id, useWorkspace().db.readProject);

export const useProjectCards = (assetId: string | null): ProjectCard[] | undefined =>
  useLiveQuery({ key: ["projects", assetId], dependsOn, read: (sql) => readProjectCards(sql, assetId) });

export const useVendorUses = (vendorId: string): StoredRecord[] | undefined =>
  useLiveQuery({
    key: ["vendorUses", vendorId],
    dependsOn,
    read: (sql) => readVendorUses(sql, vendorId),
  });
