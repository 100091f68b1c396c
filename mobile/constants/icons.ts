import type Ionicons from "@expo/vector-icons/Ionicons";
import type { EntryType } from "@restoration/core/logbook/entry";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ENTRY_ICONS: Record<EntryType, IconName> = {
  service: "build",
  renewal: "shield-checkmark",
  reading: "speedometer",
  valuation: "trending-up",
  condition: "sparkles",
  award: "trophy",
  history: "key",
  note: "chatbox-ellipses",
};
