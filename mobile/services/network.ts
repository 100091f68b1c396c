// Whether the phone has a connection.
import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { SERVER_URL } from "./api/address";

// Left alone, NetInfo would ask Google whether the internet is there. Sync itself tells us all that we need.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityShouldRun: () => false });

export const useIsOnline = create<boolean>(() => true);

const report = (isOnline: boolean): void => useIsOnline.setState(isOnline, true);

export function watchConnection(): void {
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
  // In Chromium NetInfo listens only for changes of connection type, and misses these.
  globalThis.addEventListener?.("online", () => report(true));
  globalThis.addEventListener?.("offline", () => report(false));
}
