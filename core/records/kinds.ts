// The registry of record kinds. Sync, validation and export are generic over it.
import { preferencesKind } from "../accounts/preferences";
import { assetKind } from "../assets/asset";
import { factKind } from "../assets/fact";
import { attachmentKind } from "../attachments/attachment";
import { entryKind } from "../logbook/entry";
import { activityKind } from "../maintenance/activity";
import { listItemKind } from "../maintenance/ownLists";
import { lostTextKind } from "../sync/lostText";
import type { Kind } from "./kind";

/** Each kind stands after the kinds that it refers to. */
export const KINDS: readonly Kind[] = [
  preferencesKind,
  listItemKind,
  assetKind,
  factKind,
  activityKind,
  entryKind,
  attachmentKind,
  lostTextKind,
];

const byName = new Map(KINDS.map((kind) => [kind.name, kind]));
export const kindNamed = (name: string): Kind | undefined => byName.get(name);
