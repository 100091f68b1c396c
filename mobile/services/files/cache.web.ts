// A browser's temporary copies are blobs, and none outlives the page.
export const readCachedFile = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const removeCachedFile = (uri: string): void => URL.revokeObjectURL(uri);

export const clearCaches = async (): Promise<void> => undefined;
