// The registry of record kinds. Sync, validation and export are generic over it.
import { preferencesKind } from "../accounts/preferences";
import { assetKind } from "../assets/asset";
import { certificateKind } from "../assets/certificate";
import { factKind } from "../assets/fact";
import { photoLinkKind } from "../attachments/album";
import { attachmentKind } from "../attachments/attachment";
import { entryKind } from "../logbook/entry";
import { activityKind } from "../maintenance/activity";
import { listItemKind } from "../maintenance/ownLists";
import { meterKind } from "../meters/meter";
import { noteKind } from "../projects/note";
import { componentKind, projectKind } from "../projects/project";
import { invoiceKind, invoiceLineKind, partKind, vendorKind } from "../projects/purchases";
import { memberKind } from "../projects/sharing";
import { taskKind } from "../projects/task";
import { timeEntryKind } from "../projects/timeLog";
import { lostTextKind } from "../sync/lostText";
import type { Kind } from "./kind";

/** Each kind stands after the kinds that it refers to. */
export const KINDS: readonly Kind[] = [
  preferencesKind,
  listItemKind,
  assetKind,
  certificateKind,
  factKind,
  meterKind,
  activityKind,
  entryKind,
  vendorKind,
  projectKind,
  memberKind,
  componentKind,
  taskKind,
  timeEntryKind,
  noteKind,
  partKind,
  invoiceKind,
  invoiceLineKind,
  attachmentKind,
  photoLinkKind,
  lostTextKind,
];

const byName = new Map(KINDS.map((kind) => [kind.name, kind]));
export const kindNamed = (name: string): Kind | undefined => byName.get(name);
