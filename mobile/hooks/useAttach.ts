// Adds photos and PDFs from the camera, the library or the phone's files.
import { plural, t } from "@lingui/core/macro";
import { ALBUM_LIMIT, attachmentKind, type AttachmentFields } from "@restoration/core/attachments/attachment";
import { groupBy } from "@restoration/core/records/groupBy";
import { create, type Parent, type Op, type RuleContext } from "@restoration/core/records/ops";
import { Linking } from "react-native";
import { readPhotoCount } from "../data/queries/albums";
import {
  FileFaultError,
  FilesLeftOutError,
  inNameOrder,
  pickFiles,
  takeFiles,
  type Chosen,
  type PickedFile,
  type Source,
} from "../services/files/pickers";
import { failureWords } from "../utils/failureWords";
import { ask, askToChoose, showMenu, type Action } from "./prompts";
import { useFilesBeingAdded } from "./useFilesBeingAdded";
import { useWorkspace } from "./useWorkspace";

export interface Destination {
  parent: Parent;
  fields: Pick<AttachmentFields, "place"> & Partial<AttachmentFields>;
  /** Where the files stand among the pages that are there already. */
  firstPage?: number;
  /** More of the same change, given the new record's id. */
  alongWith?: (id: string) => Op[];
}

async function offerSettings(source: Source): Promise<void> {
  const title = source === "camera" ? t`The app may not use the camera` : t`The app may not see your photos`;
  const message = t`Allow it for Restoration Tracker in your phone's settings.`;
  if (await ask({ title, message, action: t`Open Settings`, tone: "default" })) await Linking.openSettings();
}

type Take = (file: PickedFile) => unknown;

const showProgress = (left: number): void => useFilesBeingAdded.setState(left, true);

/** Among 200 files, a passing toast could not say which ones are missing. */
function showLeftOut(error: unknown): void {
  if (!(error instanceof FilesLeftOutError)) throw error;
  const byCause = groupBy(error.leftOut, (file) => failureWords(file.error));
  const lines = [...byCause].map(([cause, files]) => `${files.map(({ name }) => name).join(", ")}\n${cause}`);
  void askToChoose({
    title: plural(error.leftOut.length, { one: "# file was not added", other: "# files were not added" }),
    message: lines.join("\n\n"),
    options: [],
    cancelLabel: t`OK`,
  });
}

/** Each file is handed to `take` as soon as it is ready. Answers whether any was chosen. */
export async function addFrom(source: Source, most: number, take: Take): Promise<boolean> {
  const chosen = await pickFiles(source, most, take, showProgress).catch(showLeftOut);
  if (chosen === "denied") await offerSettings(source);
  return chosen !== "denied" && chosen !== 0;
}

export const addDropped = (files: Chosen[], take: Take): Promise<void> =>
  takeFiles(inNameOrder(files), take, showProgress).catch(showLeftOut);

/** The menu's ways to get files. */
export function sourceActions(take: Take, { papers = false, most = Infinity } = {}): Action[] {
  const from = (source: Source) => (): Promise<boolean> => addFrom(source, most, take);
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
  { parent, fields, firstPage = 0, alongWith }: Destination,
): Op[] =>
  files.flatMap(({ id, bytes, thumbnail, ...found }, index) => [
    create(attachmentKind, id, parent, {
      ...found,
      sortOrder: firstPage + index,
      ...fields,
      authorId: userId,
    }),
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
  return (title, destination) => {
    const isPaper = destination.fields.place !== "album";
    showMenu(
      title,
      sourceActions((file) => addFile(file, destination), isPaper ? { papers: true } : { most: 1 }),
    );
  };
}
