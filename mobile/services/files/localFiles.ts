// The photos and papers that a phone holds, named by their record's id.
export type FileSize = "full" | "thumbnail";
/** What FormData takes for a file: a Blob in a browser, and its address on a phone. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface LocalFiles {
  has(id: string, size: FileSize): Promise<boolean>;
  write(id: string, size: FileSize, bytes: Uint8Array): Promise<void>;
  read(id: string, size: FileSize): Promise<Uint8Array>;
  /** An address that an image can be shown from. */
  uriOf(id: string, size: FileSize): Promise<string>;
  uploadPartOf(id: string): Promise<UploadPart>;
  listIds(): Promise<string[]>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

export const FILE_SIZES: FileSize[] = ["full", "thumbnail"];
export const fileNameOf = (id: string, size: FileSize): string => `${id}.${size}`;
export const idsIn = (fileNames: string[]): string[] => [
  ...new Set(fileNames.map((name) => name.split(".")[0] ?? name)),
];

export interface FileRef {
  id: string;
  storageKey: string | null;
}
