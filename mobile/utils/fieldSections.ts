// Where a screen or a document shows each field of an asset. The compiler names any field that a table leaves out.
import type { AssetFields } from "@restoration/core/assets/asset";

/** Null for a field that is shown in some other way, or not at all. */
export type FieldSections<Section, Shown> = Record<keyof AssetFields, [Section, Shown] | null>;

export const inSection = <Section, Shown>(
  table: FieldSections<Section, Shown>,
  section: NoInfer<Section>,
): Shown[] => Object.values(table).flatMap((placed) => (placed && placed[0] === section ? [placed[1]] : []));
