// Adds photos and PDFs from the camera, the library or the phone's files.
import { t } from "@lingui/core/macro";
import { ALBUM_LIMIT, attachmentKind, type AttachmentFields } from "@restoration/core/attachments/attachment";
import { create, type Home, type Op } from "@restoration/core/records/ops";
import { Linking } from "react-native";
import { readPhotoCount } from "../data/queries/albums";
import { FileFaultError, pickFiles, type PickedFile, type Source } from "../services/files/pickers";
import { ask, showMenu, type Action } from "./prompts";
import { useWorkspace } from "./useWorkspace";

export interface Destination {
  home: Home;
  fields: Pick<AttachmentFields, "place"> & Partial<Pick<AttachmentFields, "holderId" | "category">>;
  /** More of the same change, given the new record's id. */
  alongWith?: (id: string) => Op[];
}

async function offerSettings(source: Source): Promise<void> {
  const title = source === "camera" ? t`The camera is not allowed` : t`Your photos are not allowed`;
  const message = t`Allow it for Restoration Tracker in your phone's settings.`;
  if (await ask({ title, message, action: t`Open Settings`, tone: "default" })) await Linking.openSettings();
}

/** The menu's ways to get files. Each file is handed to `take` as soon as it is ready. */
export function sourceActions(
  take: (file: PickedFile) => unknown,
  { papers = false, most = 1 } = {},
): Action[] {
  const from = (source: Source) => async (): Promise<void> => {
    if ((await pickFiles(source, most, take)) === "denied") await offerSettings(source);
  };
  return [
    { label: t`Take a photo`, icon: "camera", onPress: from("camera") },
    { label: t`Choose from library`, icon: "images", onPress: from("library") },
    ...(papers
      ? [{ label: t`Choose a PDF or file`, icon: "document" as const, onPress: from("files") }]
      : []),
  ];
}

/** Stores files in one change, after any `ops` that make what holds them. */
export function useSaveFiles(): (files: PickedFile[], destination: Destination, ops?: Op[]) => Promise<void> {
  const { cabinet, store } = useWorkspace();
  return async (files, { home, fields, alongWith }, ops = []) => {
    const held = fields.place === "album" ? await store.use((sql) => readPhotoCount(sql, home)) : 0;
    if (held + files.length > ALBUM_LIMIT) throw new FileFaultError("photo_limit");
    const added = files.map(({ bytes, thumbnail, ...found }) => ({
      id: store.options.newId(),
      bytes,
      thumbnail,
      found,
    }));
    const records = added.flatMap(({ id, found }) => [
      create(attachmentKind, id, home, { ...found, ...fields, authorId: store.options.userId }),
      ...(alongWith?.(id) ?? []),
    ]);
    return cabinet.add(added, [...ops, ...records]);
  };
}

export function useAttach(): (title: string, destination: Destination) => void {
  const save = useSaveFiles();
  return (title, destination) =>
    showMenu(
      title,
      sourceActions((file) => save([file], destination), { papers: destination.fields.place !== "album" }),
    );
}
