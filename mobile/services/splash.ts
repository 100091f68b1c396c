import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the app is ready. Answers whether screens may be drawn. */
export function useSplashUntil(isReady: boolean): boolean {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
