import type ionicons from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import type { EntryType } from "@restoration/core/logbook/entry";

/** Write each name out whole: the build keeps only the glyphs whose names it finds in quotes. */
export type IconName = keyof typeof ionicons;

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
