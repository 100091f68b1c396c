// Wires the phone's events to the signed-in user's workspace. It runs before any screen, and without one.
import { AppState } from "react-native";
import { checkForDeletedAccounts, resumeSession, useSession } from "../data/session";
import { refreshToday } from "../hooks/useToday";
import { forgetAddress } from "../services/browserAddress";
import { reportError, startCrashReports } from "../services/crashReports";
import { useIsOnline, watchConnection } from "../services/network";
import { refillInBackground } from "../services/reminders/backgroundRefill";

const CLOCK_CHECK_MS = 15_000;
const POLL_MS = 30_000;

async function refresh(): Promise<void> {
  refreshToday();
  const session = useSession.getState();
  if (session.phase === "ready") await session.workspace.refresh();
  await checkForDeletedAccounts();
}

function pollIfInFront(): void {
  const session = useSession.getState();
  if (AppState.currentState === "active" && session.phase === "ready") void session.workspace.poll();
}

/** Notices midnight, and a move to another time zone while the app is open. */
function watchClock(): void {
  let zone = new Date().getTimezoneOffset();
  setInterval(() => {
    refreshToday();
    if (zone !== new Date().getTimezoneOffset()) void refresh();
    zone = new Date().getTimezoneOffset();
  }, CLOCK_CHECK_MS);
}

export function startUp(): void {
  startCrashReports();
  // The database opens while the first screen is still loading.
  const resumed = resumeSession().catch((error: unknown) => {
    reportError(error);
    useSession.setState({ phase: "signedOut" }, true);
  });
  void resumed.then(checkForDeletedAccounts);
  // In a browser, the next user must not start at the address where the last one left off.
  useSession.subscribe(
    ({ phase }, before) => before.phase === "ready" && phase !== "ready" && forgetAddress(),
  );
  watchConnection();
  watchClock();
  setInterval(pollIfInFront, POLL_MS);
  useIsOnline.subscribe((isOnline) => isOnline && void refresh());
  AppState.addEventListener("change", (state) => state === "active" && void refresh());
  refillInBackground(() => resumed.then(refresh));
}
