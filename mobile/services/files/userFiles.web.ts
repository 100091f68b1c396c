// A browser keeps the bytes in its cache storage, where each entry is written whole or not at all.
import { FILE_SIZES, fileNameOf, idsIn, type FileSize, type LocalFiles } from "./localFiles";

export function openUserFiles(userId: string): LocalFiles {
  const name = `files-${userId}`;
  const uris = new Map<string, string>();
  const keyOf = (id: string, size: FileSize): string => `/${fileNameOf(id, size)}`;
  const find = (id: string, size: FileSize): Promise<Response | undefined> =>
    caches.match(keyOf(id, size), { cacheName: name });
  const blobOf = async (id: string, size: FileSize): Promise<Blob> => {
    const found = await find(id, size);
    if (!found) throw new Error("The file is not in this browser.");
    return found.blob();
  };
  return {
    has: async (id, size) => !!(await find(id, size)),
    write: async (id, size, bytes) =>
      (await caches.open(name)).put(keyOf(id, size), new Response(bytes as BodyInit)),
    read: async (id, size) => new Uint8Array(await (await blobOf(id, size)).arrayBuffer()),
    uriOf: async (id, size) => {
      const uri = uris.get(keyOf(id, size)) ?? URL.createObjectURL(await blobOf(id, size));
      uris.set(keyOf(id, size), uri);
      return uri;
    },
    uploadPartOf: (id) => blobOf(id, "full"),
    listIds: async () =>
      idsIn((await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname.slice(1))),
    remove: async (id) => {
      const cache = await caches.open(name);
      for (const size of FILE_SIZES) await cache.delete(keyOf(id, size));
    },
    removeAll: async () => {
      uris.forEach((uri) => URL.revokeObjectURL(uri));
      await caches.delete(name);
    },
  };
}
