// Every screen that opens over Home. Its parameters are its view's props, and are text: in a browser they are its address.
import { t } from "@lingui/core/macro";
import { AssetAlbumView, ProjectAlbumView } from "../views/album/AlbumViews";
import { LinkReferenceView } from "../views/album/LinkReferenceView";
import { PhotoView } from "../views/album/PhotoView";
import { AssetEditView, AssetNewView } from "../views/asset/AssetEditView";
import { CertificateEditView } from "../views/asset/CertificateEditView";
import { ComplaintsView } from "../views/asset/ComplaintsView";
import { FactEditView } from "../views/asset/FactEditView";
import { InfoView } from "../views/asset/InfoView";
import { DossierView } from "../views/documents/DossierView";
import { InsuranceScheduleView } from "../views/documents/InsuranceScheduleView";
import { OwnerEditView } from "../views/documents/OwnerEditView";
import { DefectView } from "../views/due/DefectView";
import { LayUpSelectedView, PlaceSelectedView, PostponeSelectedView } from "../views/due/SelectionDialogs";
import { EntryEditView } from "../views/logbook/EntryEditView";
import { LogbookView } from "../views/logbook/LogbookView";
import { ActivityEditView } from "../views/maintenance/ActivityEditView";
import { ExpiryEditView } from "../views/maintenance/ExpiryEditView";
import { FirstDatesView } from "../views/maintenance/FirstDatesView";
import { JobView } from "../views/maintenance/JobView";
import { LayUpView } from "../views/maintenance/LayUpView";
import { MaintenanceView } from "../views/maintenance/MaintenanceView";
import { PostponeView } from "../views/maintenance/PostponeView";
import { RenewView } from "../views/maintenance/RenewView";
import { DoneReadingsView } from "../views/meters/DoneReadingsView";
import { MeterEditView } from "../views/meters/MeterEditView";
import { MeterView } from "../views/meters/MeterView";
import { FilingView } from "../views/papers/FilingView";
import { PaperEditView } from "../views/papers/PaperEditView";
import { PapersView } from "../views/papers/PapersView";
import { PaperView } from "../views/papers/PaperView";
import { InvoiceEditView } from "../views/parts/InvoiceEditView";
import { PartEditView } from "../views/parts/PartEditView";
import { PartsView } from "../views/parts/PartsView";
import { VendorEditView } from "../views/parts/VendorEditView";
import { PlanView } from "../views/plan/PlanView";
import { BudgetView } from "../views/projects/BudgetView";
import { ComponentEditView } from "../views/projects/ComponentEditView";
import { ContributorsView } from "../views/projects/ContributorsView";
import { NoteEditView } from "../views/projects/NoteEditView";
import { NotesView } from "../views/projects/NotesView";
import { ProjectEditView, ProjectNewView } from "../views/projects/ProjectEditView";
import { AssetProjectsView } from "../views/projects/ProjectsView";
import { TaskEditView } from "../views/projects/TaskEditView";
import { TasksView } from "../views/projects/TasksView";
import { TimeEditView } from "../views/projects/TimeEditView";
import { TimeView } from "../views/projects/TimeView";
import { PackView } from "../views/sale/PackView";
import { SoldView } from "../views/sale/SoldView";
import { ChangeEmailView } from "../views/settings/ChangeEmailView";
import { ChangePasswordView } from "../views/settings/ChangePasswordView";
import { DeleteAccountView } from "../views/settings/DeleteAccountView";
import { NotSavedView } from "../views/settings/NotSavedView";
import { RecentlyDeletedView } from "../views/settings/RecentlyDeletedView";
import { RemindersView } from "../views/settings/RemindersView";
import { StandardListsView } from "../views/settings/StandardListsView";
import { TemplateEditView } from "../views/settings/TemplateEditView";
import { ImportAssetsView } from "../views/sheets/ImportAssetsView";
import { ExportView } from "../views/zips/ExportView";
import { ImportZipView } from "../views/zips/ImportZipView";
import { ImportAllHistoryView, ImportHistoryView } from "../views/sheets/ImportHistoryView";
import type { Route } from "./routeTypes";

export const ROUTES = {
  AssetNew: { path: "new-asset", view: () => AssetNewView },
  Asset: {
    path: "asset/:assetId",
    tabs: {
      Info: { path: "info", view: () => InfoView, title: () => t`Info`, icon: "document-text" },
      Photos: { path: "photos", view: () => AssetAlbumView, title: () => t`Photos`, icon: "images" },
      Maintenance: {
        path: "maintenance",
        view: () => MaintenanceView,
        title: () => t`Maintenance`,
        icon: "build",
      },
      AssetProjects: {
        path: "projects",
        view: () => AssetProjectsView,
        title: () => t`Projects`,
        icon: "hammer",
      },
    },
  },
  AssetEdit: { path: "asset/:assetId/edit", view: () => AssetEditView },
  FactEdit: { path: "asset/:assetId/fact", view: () => FactEditView, isDialog: true },
  CertificateEdit: { path: "asset/:assetId/certificate", view: () => CertificateEditView, isDialog: true },
  Logbook: { path: "asset/:assetId/logbook", view: () => LogbookView },
  EntryEdit: { path: "asset/:assetId/entry", view: () => EntryEditView, isDialog: true },
  Papers: { path: "asset/:assetId/papers", view: () => PapersView },
  Filing: { path: "asset/:assetId/filing", view: () => FilingView },
  Paper: { path: "paper/:pageId", view: () => PaperView },
  PaperEdit: { path: "asset/:assetId/paper/:pageId", view: () => PaperEditView, isDialog: true },
  Dossier: { path: "asset/:assetId/dossier", view: () => DossierView },
  Sold: { path: "asset/:assetId/sold", view: () => SoldView, isDialog: true },
  Pack: { path: "asset/:assetId/pack", view: () => PackView },
  Complaints: { path: "asset/:assetId/complaints", view: () => ComplaintsView },

  InsuranceSchedule: { path: "insurance-schedule", view: () => InsuranceScheduleView },
  OwnerEdit: { path: "name-and-address", view: () => OwnerEditView, isDialog: true },
  ImportAssets: { path: "import", view: () => ImportAssetsView },
  ImportAllHistory: { path: "import-history", view: () => ImportAllHistoryView },
  ImportHistory: { path: "asset/:assetId/import", view: () => ImportHistoryView },
  Export: { path: "export", view: () => ExportView },
  ImportZip: { path: "import-zip", view: () => ImportZipView },

  Job: { path: "asset/:assetId/job/:jobId", view: () => JobView },
  ActivityEdit: { path: "asset/:assetId/activity", view: () => ActivityEditView, isDialog: true },
  Postpone: { path: "asset/:assetId/postpone/:activityId", view: () => PostponeView, isDialog: true },
  Renew: { path: "asset/:assetId/renew/:renewal", view: () => RenewView, isDialog: true },
  ExpiryEdit: { path: "asset/:assetId/expiry/:renewal", view: () => ExpiryEditView, isDialog: true },
  LayUp: { path: "asset/:assetId/lay-up", view: () => LayUpView, isDialog: true },
  Meter: { path: "asset/:assetId/meter", view: () => MeterView, isDialog: true },
  MeterEdit: { path: "asset/:assetId/edit-meter", view: () => MeterEditView, isDialog: true },
  DoneReadings: { path: "readings/:requestId", view: () => DoneReadingsView, isDialog: true },
  FirstDates: { path: "asset/:assetId/first-dates", view: () => FirstDatesView },

  Defect: { path: "asset/:assetId/problem", view: () => DefectView, isDialog: true },
  LayUpSelected: { path: "selected/lay-up", view: () => LayUpSelectedView, isDialog: true },
  PostponeSelected: { path: "selected/postpone", view: () => PostponeSelectedView, isDialog: true },
  PlaceSelected: { path: "selected/place", view: () => PlaceSelectedView, isDialog: true },

  Photo: { path: "asset/:assetId/photo/:itemId", view: () => PhotoView },
  LinkReference: { path: "asset/:assetId/link-reference", view: () => LinkReferenceView },

  Project: {
    path: "project/:projectId",
    tabs: {
      Budget: { path: "budget", view: () => BudgetView, title: () => t`Budget`, icon: "wallet" },
      Tasks: { path: "tasks", view: () => TasksView, title: () => t`Tasks`, icon: "checkbox" },
      Time: { path: "time", view: () => TimeView, title: () => t`Time`, icon: "timer" },
      Parts: { path: "parts", view: () => PartsView, title: () => t`Parts`, icon: "cog" },
      ProjectPhotos: { path: "photos", view: () => ProjectAlbumView, title: () => t`Photos`, icon: "images" },
      Notes: { path: "notes", view: () => NotesView, title: () => t`Notes`, icon: "chatbubble" },
    },
  },
  ProjectNew: { path: "new-project", view: () => ProjectNewView, isDialog: true },
  ProjectEdit: { path: "project/:projectId/edit", view: () => ProjectEditView, isDialog: true },
  Contributors: { path: "project/:projectId/contributors", view: () => ContributorsView },
  ComponentEdit: { path: "project/:projectId/component", view: () => ComponentEditView, isDialog: true },
  TaskEdit: { path: "project/:projectId/task/:taskId", view: () => TaskEditView, isDialog: true },
  TimeEdit: { path: "project/:projectId/time-entry", view: () => TimeEditView, isDialog: true },
  NoteEdit: { path: "project/:projectId/note/:noteId", view: () => NoteEditView, isDialog: true },
  PartEdit: { path: "project/:projectId/part", view: () => PartEditView, isDialog: true },
  InvoiceEdit: { path: "project/:projectId/invoice", view: () => InvoiceEditView },
  VendorEdit: { path: "vendor", view: () => VendorEditView, isDialog: true },

  Plan: { path: "plan", view: () => PlanView },
  ChangeEmail: { path: "change-email", view: () => ChangeEmailView },
  ChangePassword: { path: "change-password", view: () => ChangePasswordView },
  DeleteAccount: { path: "delete-account", view: () => DeleteAccountView },
  NotSaved: { path: "not-saved", view: () => NotSavedView },
  RecentlyDeleted: { path: "recently-deleted", view: () => RecentlyDeletedView },
  Reminders: { path: "reminders", view: () => RemindersView },
  StandardLists: { path: "standard-lists", view: () => StandardListsView },
  TemplateEdit: { path: "standard-lists/:type", view: () => TemplateEditView, isDialog: true },
} satisfies Record<string, Route>;
