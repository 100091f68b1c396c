const NAME_LIMIT = 60;

/** A user's words as a file name that every system accepts, and that cannot leave its folder. */
export function fileNameFrom(words: string, fallback: string): string {
  const cleaned = [...words.replace(/[\p{Cc}\p{Cf}\p{Cs}<>:"/\\|?*#%]+/gu, " ").replace(/\s+/g, " ")].slice(
    0,
    NAME_LIMIT,
  );
  const name = cleaned.join("").replace(/^[\s.]+|[\s.]+$/g, "");
  return /^(con|prn|aux|nul|com\d|lpt\d)?$/i.test(name) ? fallback : name;
}

/** Gives each name once. A repeat gets a number, whatever its case, since most file systems ignore that. */
export function uniqueNames(): (name: string) => string {
  const counts = new Map<string, number>();
  return function unique(name): string {
    const count = (counts.get(name.toLowerCase()) ?? 0) + 1;
    counts.set(name.toLowerCase(), count);
    return count === 1 ? name : unique(`${name} (${count})`);
  };
}

export const nameWithoutEnding = (name: string): string => name.replace(/\.\w{2,4}$/, "");
