// Adds photos and PDFs from the camera, the library or the phone's files.
import { t } from "@lingui/core/macro";
import { ALBUM_LIMIT, attachmentKind, type AttachmentFields } from "@restoration/core/attachments/attachment";
import { create, type Parent, type Op, type RuleContext } from "@restoration/core/records/ops";
import { Linking } from "react-native";
import { readPhotoCount } from "../data/queries/albums";
import { FileFaultError, pickFiles, type PickedFile, type Source } from "../services/files/pickers";
import { ask, showMenu, type Action } from "./prompts";
import { useFilesBeingAdded } from "./useFilesBeingAdded";
import { useWorkspace } from "./useWorkspace";

export interface Destination {
  parent: Parent;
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
    const onProgress = (left: number): void => useFilesBeingAdded.setState(left, true);
    if ((await pickFiles(source, most, take, onProgress)) === "denied") await offerSettings(source);
  };
  return [
    { label: t`Take a photo`, icon: "camera", onPress: from("camera") },
    { label: t`Choose from library`, icon: "images", onPress: from("library") },
    ...(papers
      ? [{ label: t`Choose a PDF or file`, icon: "document" as const, onPress: from("files") }]
      : []),
  ];
}

export type NewAttachment = PickedFile & { id: string };

/** The ops that make these files' records. The commit must be given the files too. */
export const attachFiles = (
  { userId }: RuleContext,
  files: NewAttachment[],
  { parent, fields, alongWith }: Destination,
): Op[] =>
  files.flatMap(({ id, bytes, thumbnail, ...found }) => [
    create(attachmentKind, id, parent, { ...found, ...fields, authorId: userId }),
    ...(alongWith?.(id) ?? []),
  ]);

export function useAddFile(): (file: PickedFile, destination: Destination) => Promise<void> {
  const { db, commit } = useWorkspace();
  return async (file, destination) => {
    const isPhoto = destination.fields.place === "album";
    if (isPhoto && (await db.use((sql) => readPhotoCount(sql, destination.parent))) >= ALBUM_LIMIT)
      throw new FileFaultError("photo_limit");
    const files = [{ ...file, id: db.options.newId() }];
    await commit((context) => attachFiles(context, files, destination), { files });
  };
}

export function useAttach(): (title: string, destination: Destination) => void {
  const addFile = useAddFile();
  return (title, destination) =>
    showMenu(
      title,
      sourceActions((file) => addFile(file, destination), { papers: destination.fields.place !== "album" }),
    );
}
