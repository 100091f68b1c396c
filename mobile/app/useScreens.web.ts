// A browser loads the other screens after the first paint. It loads them all, so that going offline breaks nothing.
import { useNavigationContainerRef, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { gestureLibraries } from "../components/useGestureKit.web";
import { loadSheetTools } from "../data/sheets/loadSheetTools.web";
import type { Workspace } from "../data/workspace";
import { lateModule } from "../hooks/lateModule.web";
import { keepOfflineCopy } from "../services/offlineCopy.web";
import type { ScreenLoading } from "./useScreens";

// Long enough for the collection to be drawn first.
const LOAD_DELAY_MS = 250;
const REST_MS = 500;
const screens = lateModule(() => import("./screens"));
const IN_TURN = [screens, gestureLibraries, lateModule(loadSheetTools)];

async function loadInTurn(): Promise<void> {
  for (const { load } of IN_TURN) {
    await load();
    await new Promise((rested) => setTimeout(rested, REST_MS));
  }
  keepOfflineCopy();
}

export const useScreens = screens.useExports;

export function useScreenLoading({ db }: Workspace): ScreenLoading {
  const ref = useNavigationContainerRef();
  const [startsAtHome] = useState(location.pathname === "/");
  // A tap that comes before its screen is carried out once the screen is there.
  const [earlyAction, setEarlyAction] = useState<NavigationAction>();
  const isLoaded = !!useScreens({ isUrgent: !startsAtHome || !!earlyAction });
  useEffect(() => {
    if (isLoaded && earlyAction) ref.dispatch(earlyAction);
  }, [isLoaded, earlyAction, ref]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    void db.use(async () => (timer = setTimeout(loadInTurn, LOAD_DELAY_MS)));
    return () => clearTimeout(timer);
  }, [db]);

  const containerProps = { ref, onUnhandledAction: isLoaded ? undefined : setEarlyAction };
  return { canNavigate: isLoaded || startsAtHome, containerProps };
}
