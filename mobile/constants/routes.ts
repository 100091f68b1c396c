// Every screen and what it is opened with. Parameters are text, because in a browser they are its address.
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { AssetType } from "@restoration/core/assets/asset";
import type { PhotoCategory } from "@restoration/core/attachments/attachment";
import type { EntryType, Renewal } from "@restoration/core/logbook/entry";

type OfAsset<More = unknown> = { assetId: string } & More;

type OfProject<More = unknown> = { projectId: string } & More;

export type HomeTabs = Record<"Collection" | "Due" | "Projects" | "Settings", undefined>;
export type AssetTabs = Record<"Info" | "Photos" | "Maintenance" | "AssetProjects", undefined>;

export type ProjectTabs = Record<
  "Budget" | "Tasks" | "Time" | "Parts" | "ProjectPhotos" | "Notes",
  undefined
>;

export type Routes = {
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
  Verify: undefined;

  Home: NavigatorScreenParams<HomeTabs> | undefined;
  Asset: OfAsset<{ screen?: keyof AssetTabs }>;
  AssetNew: undefined;
  AssetEdit: OfAsset;
  FactEdit: OfAsset<{ factId?: string }>;
  Logbook: OfAsset<{ filter?: string }>;
  EntryEdit: OfAsset<{ entryId?: string; type?: EntryType; activityId?: string }>;
  Paper: { paperId: string };
  Dossier: OfAsset;
  Complaints: OfAsset;
  InsuranceSchedule: undefined;
  ImportAssets: undefined;
  ImportHistory: OfAsset;
  Export: undefined;

  Job: OfAsset<{ jobId: string }>;
  ActivityEdit: OfAsset<{ activityId?: string }>;
  Postpone: OfAsset<{ activityId: string }>;
  Renew: OfAsset<{ renewal: Renewal }>;
  ExpiryEdit: OfAsset<{ renewal: Renewal }>;
  LayUp: OfAsset;
  Meter: OfAsset;
  FirstDates: OfAsset;

  Photo: OfAsset<{ projectId?: string; itemId: string; filter?: PhotoCategory }>;
  LinkReference: OfAsset<{ projectId?: string }>;

  Project: OfProject;
  ProjectNew: OfAsset | undefined;
  ProjectEdit: OfProject;
  Contributors: OfProject;
  ComponentEdit: OfProject<{ componentId?: string }>;
  TaskEdit: OfProject<{ taskId: string }>;
  TimeEdit: OfProject<{ entryId?: string; date?: string }>;
  NoteEdit: OfProject<{ noteId: string }>;
  PartEdit: OfProject<{ partId?: string }>;
  InvoiceEdit: OfProject<{ invoiceId?: string; partId?: string }>;
  VendorEdit: { vendorId: string } | undefined;

  Plan: undefined;
  DeleteAccount: undefined;
  NotSaved: undefined;
  RecentlyDeleted: undefined;
  Reminders: undefined;
  StandardLists: { type?: AssetType } | undefined;
  TemplateEdit: { type: AssetType; template?: string };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
