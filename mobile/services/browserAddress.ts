/** Forgets which screen a browser was on. A phone has no address. */
export const forgetAddress = (): void => globalThis.history?.replaceState(null, "", "/");
