// Who is signed in, and their open workspace.
import type {
  Account,
  ConfirmEmailRequest,
  Credentials,
  ResetRequest,
} from "@restoration/core/accounts/contract";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { create } from "zustand";
import { SERVER_URL } from "../services/api/address";
import { ApiFailure, createApi } from "../services/api/client";
import { reportError, tagReports } from "../services/crashReports";
import { openUserDatabase } from "../services/database/expoDriver";
import { giveHeadStart } from "../services/database/platform";
import { deviceStorage } from "../services/deviceStorage";
import { openUserFiles } from "../services/files/userFiles";
import { useIsOnline } from "../services/network";
import { deviceScheduler } from "../services/reminders/deviceScheduler";
import { readToken, writeToken } from "../services/tokenVault";
import { conditionLabel, typeLabel } from "../utils/assetWords";
import { wordNotification } from "../utils/notificationWords";
import { LocalDatabase } from "./database/localDatabase";
import { forgetLastShownOnChange, hasLastShown } from "./lastShown";
import { saveSubscription } from "./sync/replies";
import { keepForReturn, storageIdOf, takeOverKept, wipeDeletedUsers, wipeUser } from "./userStorage";
import { Workspace } from "./workspace";

type User = Pick<Account, "id" | "email" | "emailVerified">;

export type Session =
  | { phase: "starting" }
  | { phase: "signedOut"; /** Whose session the server ended. */ endedFor?: string; wasDeleted?: boolean }
  | { phase: "unverified"; user: User }
  | { phase: "unopened"; user: User; error: unknown }
  | { phase: "ready"; user: User; workspace: Workspace };

export const useSession = create<Session>(() => ({ phase: "starting" }));
const setSession = (session: Session): void => useSession.setState(session, true);

/** Until the database is open, the account's records and plan are not known, so no form may start from them. */
export const useIsOpening = create<boolean>(() => false);

// A screen may draw once more while the user is being signed out.
const NOBODY: User = { id: "", email: "", emailVerified: false };
export const useUser = (): User => useSession((session) => ("user" in session ? session.user : NOBODY));

const USER_KEY = "user";
/** Set from an account's deletion until the next sign-in. */
const DELETED_KEY = "wasDeleted";

const setSignedOut = (endedFor?: string): void =>
  setSession({ phase: "signedOut", endedFor, wasDeleted: deviceStorage.get<boolean>(DELETED_KEY) });

function saveEmail(email: string): void {
  const session = useSession.getState();
  if (session.phase !== "ready" || session.user.email === email) return;
  const user = { ...session.user, email };
  deviceStorage.set(USER_KEY, user);
  setSession({ ...session, user });
}

let token: string | null = null;
/** The end of a session, and any wiping that follows it. They run one at a time. */
let cleanUp: Promise<void> = Promise.resolve();

export const api = createApi({
  baseUrl: SERVER_URL,
  token: () => token,
  timeZone: () => getCalendars()[0].timeZone,
  onEmail: saveEmail,
  // Records, unsent work and reminders all stay, for when this user signs in again.
  onSignedOut: () => {
    cleanUp = leave({ isEnded: true }).catch(reportError);
    void checkForDeletedAccounts();
  },
});

/** A phone that was restored from another's backup has that one's device id, until it signs in. */
async function saveSignIn(db: LocalDatabase, subscription: Account["subscription"]): Promise<void> {
  await db.opened;
  await db.renewDeviceId();
  await saveSubscription(db, subscription);
}

/** `subscription` is given at a sign-in, and not when a session is resumed. */
async function enter(user: User, subscription?: Account["subscription"]): Promise<void> {
  if (!user.emailVerified) return setSession({ phase: "unverified", user });
  tagReports(user.id);
  try {
    const db = new LocalDatabase({
      sql: await openUserDatabase(storageIdOf(user.id)),
      userId: user.id,
      now: () => Date.now(),
      newId: randomUUID,
      labelsOf: ({ type, condition }) => [typeLabel(type), conditionLabel(condition)],
    });
    forgetLastShownOnChange(db);
    if (!hasLastShown(db)) await giveHeadStart();

    const workspace = new Workspace({
      db,
      api,
      wordNotification,
      files: openUserFiles(storageIdOf(user.id)),
      scheduler: deviceScheduler,
      isOnline: useIsOnline.getState,
      onError: reportError,
    });
    // After a sign-in, its form stays until all is ready. At a start, the collection's frame is drawn meanwhile.
    if (subscription) await saveSignIn(db, subscription);
    else useIsOpening.setState(true, true);
    setSession({ phase: "ready", user, workspace });
    await db.opened;
    workspace.start();
  } catch (error) {
    setSession({ phase: "unopened", user, error });
  }
  useIsOpening.setState(false, true);
}

async function leave({ isEnded }: { isEnded: boolean }): Promise<void> {
  const session = useSession.getState();
  token = null;
  deviceStorage.set(USER_KEY, undefined);
  tagReports(null);
  if (isEnded && session.phase === "ready") keepForReturn(session.user);
  if ("user" in session) setSignedOut(isEnded ? session.user.email : undefined);
  await writeToken(null);
  if (session.phase === "ready") await session.workspace.close();
}

async function wipeDeletedAccounts(): Promise<void> {
  const wiped = await wipeDeletedUsers(api);
  const session = useSession.getState();
  // Once anyone has signed in, the notifications are theirs.
  if (!wiped.length || session.phase === "ready") return;
  deviceStorage.set(DELETED_KEY, true);
  await deviceScheduler.removeAll();
  if (session.phase === "signedOut") setSignedOut();
}

/** With no connection it does nothing, and is tried again at the next chance. */
export function checkForDeletedAccounts(): Promise<void> {
  cleanUp = cleanUp.then(wipeDeletedAccounts).catch((error: unknown) => {
    if (!(error instanceof ApiFailure)) reportError(error);
  });
  return cleanUp;
}

export async function resumeSession(): Promise<void> {
  const user = deviceStorage.get<User>(USER_KEY);
  // The keychain outlives a reinstall, so a token without its user is cleared.
  if (!user) await writeToken(null);
  token = await readToken();
  await (user && token ? enter(user) : setSignedOut());
}

/** Nothing is remembered as signed in until the server has said who this is. */
async function adopt(reply: { token: string | null }): Promise<void> {
  token = reply.token;
  const { subscription, ...user } = await api.me();
  if (user.emailVerified) {
    await cleanUp;
    await wipeDeletedUsers(api);
    await takeOverKept(api, user);
    deviceStorage.set(DELETED_KEY, undefined);
  }
  await writeToken(token);
  deviceStorage.set(USER_KEY, user);
  deviceStorage.set("hasSignedIn", true);
  await enter(user, subscription);
}

export const hasSignedInBefore = (): boolean => !!deviceStorage.get("hasSignedIn");
export const signUp = async (credentials: Credentials): Promise<void> => adopt(await api.signUp(credentials));
export const signIn = async (credentials: Credentials): Promise<void> => adopt(await api.signIn(credentials));
export const resetPassword = async (request: ResetRequest): Promise<void> => adopt(await api.reset(request));

export async function verifyEmail(code: string): Promise<void> {
  await api.verify(code);
  await adopt({ token });
}

export async function confirmEmail(request: ConfirmEmailRequest): Promise<void> {
  await api.confirmEmail(request);
  saveEmail(request.email);
}

/** Leaves nothing of the user on this phone. */
async function clearPhone(): Promise<void> {
  const session = useSession.getState();
  await leave({ isEnded: false });
  if (session.phase !== "ready") return;
  await deviceScheduler.removeAll();
  await wipeUser(session.user.id);
}

export async function deleteAccount(password: string): Promise<void> {
  try {
    await api.deleteAccount(password);
  } catch (error) {
    // Perhaps only the reply was lost. Then this finds the session ended, and the phone wipes itself.
    if (error instanceof ApiFailure && error.isTransient) await api.me().catch(() => undefined);
    throw error;
  }
  deviceStorage.set(DELETED_KEY, true);
  await clearPhone();
}

export async function signOut(): Promise<void> {
  // Signing out must work with no signal too; the token is forgotten either way.
  await api.signOut().catch(() => undefined);
  await clearPhone();
}
