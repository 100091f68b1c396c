/** Two spellings are one place if they differ only in case or outer spaces. Empty for no place. */
export const placeKeyOf = (keptAt: string): string => keptAt.trim().normalize().toLowerCase();
