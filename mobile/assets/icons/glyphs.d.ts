// The character of each icon, by its name. The build writes this module and the fonts beside it.
export const GLYPHS: Record<string, string>;
export const TYPE_GLYPHS: Record<string, string>;
