// The address of each screen, so that in a browser Back and Reload work.
import type { LinkingOptions } from "@react-navigation/native";
import type { Routes } from "../constants/routes";

export const DOCUMENT_TITLE = { formatter: (): string => "Restoration Tracker" };

const ASSET_TABS = {
  path: "asset/:assetId",
  screens: { Info: "info", Photos: "photos", Maintenance: "maintenance", AssetProjects: "projects" },
};

const PROJECT_TABS = {
  path: "project/:projectId",
  screens: {
    Budget: "budget",
    Tasks: "tasks",
    Time: "time",
    Parts: "parts",
    ProjectPhotos: "photos",
    Notes: "notes",
  },
};

export const LINKING: LinkingOptions<Routes> = {
  prefixes: ["restorationtracker://"],
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { screens: { Collection: "", Due: "due", Projects: "projects", Settings: "settings" } },
      AssetNew: "new-asset",
      Asset: ASSET_TABS,
      AssetEdit: "asset/:assetId/edit",
      FactEdit: "asset/:assetId/fact",
      Logbook: "asset/:assetId/logbook",
      EntryEdit: "asset/:assetId/entry",
      Paper: "paper/:paperId",
      Dossier: "asset/:assetId/dossier",
      Complaints: "asset/:assetId/complaints",
      InsuranceSchedule: "insurance-schedule",
      ImportAssets: "import",
      ImportHistory: "asset/:assetId/import",
      Export: "export",
      Job: "asset/:assetId/job/:jobId",
      ActivityEdit: "asset/:assetId/activity",
      Postpone: "asset/:assetId/postpone/:activityId",
      Renew: "asset/:assetId/renew/:renewal",
      ExpiryEdit: "asset/:assetId/expiry/:renewal",
      LayUp: "asset/:assetId/lay-up",
      Meter: "asset/:assetId/meter",
      FirstDates: "asset/:assetId/first-dates",
      Photo: "asset/:assetId/photo/:itemId",
      LinkReference: "asset/:assetId/link-reference",
      Project: PROJECT_TABS,
      ProjectNew: "new-project",
      ProjectEdit: "project/:projectId/edit",
      Contributors: "project/:projectId/contributors",
      ComponentEdit: "project/:projectId/component",
      TaskEdit: "project/:projectId/task/:taskId",
      TimeEdit: "project/:projectId/time-entry",
      NoteEdit: "project/:projectId/note/:noteId",
      PartEdit: "project/:projectId/part",
      InvoiceEdit: "project/:projectId/invoice",
      VendorEdit: "vendor",
      Plan: "plan",
      DeleteAccount: "delete-account",
      NotSaved: "not-saved",
      RecentlyDeleted: "recently-deleted",
      Reminders: "reminders",
      StandardLists: "standard-lists",
      TemplateEdit: "standard-lists/:type",
    },
  },
};
