import { File } from "expo-file-system";

export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();
