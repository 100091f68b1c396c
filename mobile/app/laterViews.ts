export { ForgotPasswordView } from "../views/welcome/ForgotPasswordView";
export { SignInView, SignUpView } from "../views/welcome/CredentialsView";
export { VerifyView } from "../views/welcome/VerifyView";

export { AssetEditView, AssetNewView } from "../views/asset/AssetEditView";
export { ComplaintsView } from "../views/asset/ComplaintsView";
export { FactEditView } from "../views/asset/FactEditView";
export { InfoView } from "../views/asset/InfoView";
export { EntryEditView } from "../views/logbook/EntryEditView";
export { LogbookView } from "../views/logbook/LogbookView";
export { PaperView } from "../views/papers/PaperView";
export { DossierView } from "../views/documents/DossierView";
export { InsuranceScheduleView } from "../views/documents/InsuranceScheduleView";

export { ExportView } from "../views/sheets/ExportView";
export { ImportAssetsView } from "../views/sheets/ImportAssetsView";
export { ImportHistoryView } from "../views/sheets/ImportHistoryView";

export { ActivityEditView } from "../views/maintenance/ActivityEditView";
export { DueAhead, DueView } from "../views/due/DueView";
export { ExpiryEditView } from "../views/maintenance/ExpiryEditView";
export { RenewView } from "../views/maintenance/RenewView";
export { FirstDatesView } from "../views/maintenance/FirstDatesView";
export { JobView } from "../views/maintenance/JobView";
export { LayUpView } from "../views/maintenance/LayUpView";
export { MaintenanceView } from "../views/maintenance/MaintenanceView";
export { MeterView } from "../views/maintenance/MeterView";
export { PostponeView } from "../views/maintenance/PostponeView";

export { AssetAlbumView, ProjectAlbumView } from "../views/album/AlbumViews";
export { LinkReferenceView } from "../views/album/LinkReferenceView";
export { PhotoView } from "../views/album/PhotoView";

export { InvoiceEditView } from "../views/parts/InvoiceEditView";
export { PartEditView } from "../views/parts/PartEditView";
export { PartsView } from "../views/parts/PartsView";
export { VendorEditView } from "../views/parts/VendorEditView";
export { BudgetView } from "../views/projects/BudgetView";
export { ComponentEditView } from "../views/projects/ComponentEditView";
export { ContributorsView } from "../views/projects/ContributorsView";
export { NoteEditView } from "../views/projects/NoteEditView";
export { NotesView } from "../views/projects/NotesView";
export { ProjectEditView, ProjectNewView } from "../views/projects/ProjectEditView";
export { AssetProjectsView, ProjectsView } from "../views/projects/ProjectsView";
export { TaskEditView } from "../views/projects/TaskEditView";
export { TasksView } from "../views/projects/TasksView";
export { TimeEditView } from "../views/projects/TimeEditView";
export { TimeView } from "../views/projects/TimeView";

export { DeleteAccountView } from "../views/settings/DeleteAccountView";
export { NotSavedView } from "../views/settings/NotSavedView";
export { PlanView } from "../views/plan/PlanView";
export { RecentlyDeletedView } from "../views/settings/RecentlyDeletedView";
export { RemindersView } from "../views/settings/RemindersView";
export { SettingsView } from "../views/settings/SettingsView";
export { StandardListsView } from "../views/settings/StandardListsView";
export { TemplateEditView } from "../views/settings/TemplateEditView";
