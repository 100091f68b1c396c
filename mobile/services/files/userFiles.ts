// Files live under Documents, which the system never empties. Its path changes with updates, so none is stored.
import { Directory, File, Paths } from "expo-file-system";
import { FILE_SIZES, fileNameOf, idsIn, type FileSize, type LocalFiles } from "./localFiles";

export function openUserFiles(userId: string): LocalFiles {
  const folder = new Directory(Paths.document, "files", userId);
  const fileOf = (id: string, size: FileSize): File => new File(folder, fileNameOf(id, size));
  return {
    has: async (id, size) => fileOf(id, size).exists,
    write: async (id, size, bytes) => {
      folder.create({ intermediates: true, idempotent: true });
      const partial = new File(folder, `${fileNameOf(id, size)}.partial`);
      partial.write(bytes);
      await partial.move(fileOf(id, size), { overwrite: true });
    },
    read: (id, size) => fileOf(id, size).bytes(),
    uriOf: async (id, size) => fileOf(id, size).uri,
    uploadPartOf: async (id) => ({ uri: fileOf(id, "full").uri, name: id, type: "application/octet-stream" }),
    listIds: async () => (folder.exists ? idsIn(folder.list().map(({ name }) => name)) : []),
    remove: async (id) => {
      for (const file of FILE_SIZES.map((size) => fileOf(id, size))) if (file.exists) file.delete();
    },
    removeAll: async () => {
      if (folder.exists) folder.delete();
    },
  };
}
