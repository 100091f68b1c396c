// What the preview says of a zip.
import { plural, t } from "@lingui/core/macro";
import { describeAsset } from "@restoration/core/assets/asset";
import type { ImportPlan, PlannedAsset } from "@restoration/core/zips/importPlan";
import type { ImportStep } from "@restoration/core/zips/importSteps";
import type { ZipContents } from "@restoration/core/zips/readContents";
import { dotted } from "../../utils/format";

function additionWords(steps: ImportStep[]): string {
  const countOf = (kind: string): number => steps.filter(({ target }) => target.kind === kind).length;
  const [entries, jobs, projects] = [countOf("entry"), countOf("activity"), countOf("project")];
  const files = countOf("attachment");
  return dotted(
    entries && plural(entries, { one: "# logbook entry", other: "# logbook entries" }),
    jobs && plural(jobs, { one: "# job", other: "# jobs" }),
    projects && plural(projects, { one: "# project", other: "# projects" }),
    files && plural(files, { one: "# photo or paper", other: "# photos and papers" }),
  );
}

export function plannedAssetWords(planned: PlannedAsset, hasNamesake: boolean): string {
  const { asset, standing, steps, isOverLimit } = planned;
  const additions = additionWords(steps);
  switch (standing) {
    case "deleted":
      return t`It is under Recently deleted, in Settings. Restore it there.`;
    case "purged":
      return t`You have deleted it for good.`;
    case "live":
      return steps.length ? dotted(t`Adds what yours lacks`, additions) : t`You have all of it already.`;
    case "new":
      return dotted(
        describeAsset(asset),
        additions,
        (asset.archived || isOverLimit) && t`comes in archived`,
        hasNamesake && t`you have another of this name`,
      );
  }
}

export function noticesOf({ extras, mayBeIncomplete }: ZipContents, plan: ImportPlan): string[] {
  const notices = [
    mayBeIncomplete &&
      t`The phone that made this zip could not sync first, so work from other phones may be missing.`,
    plan.missingFiles &&
      plural(plan.missingFiles, {
        one: "# photo or paper was missing when the zip was made. It comes in without its file.",
        other: "# photos or papers were missing when the zip was made. They come in without their files.",
      }),
    plan.deletedSince.deleted &&
      plural(plan.deletedSince.deleted, {
        one: "# thing in this zip is under Recently deleted, and stays there.",
        other: "# things in this zip are under Recently deleted, and stay there.",
      }),
    extras.contributors &&
      plan.assets.some(({ standing }) => standing === "new") &&
      t`Contributors' work comes in, but not their invitations. Invite them again from the project.`,
    extras.sharedProjects &&
      plural(extras.sharedProjects, {
        one: "# project belongs to someone else, and is left out. Ask them to invite you.",
        other: "# projects belong to other people, and are left out. Ask them to invite you.",
      }),
    extras.hasRefusedWork &&
      t`What was under Not saved is left out. You can read it in the zip's not-saved folder.`,
  ];
  return notices.filter((notice) => typeof notice === "string");
}
