import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useColorScheme, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ThemeProvider } from "styled-components/native";
import Inter_500Medium from "../assets/fonts/Inter_500Medium.ttf";
import Inter_700Bold from "../assets/fonts/Inter_700Bold.ttf";
import { DoubleTapGuard } from "../components/DoubleTapGuard";
import { ICON_FONTS } from "../components/Icon";
import { KeyboardProvider } from "../components/keyboard";
import { PromptHost } from "../components/PromptHost";
import { Page } from "../components/Screen";
import { ToastTimer } from "../components/Toast";
import { COLUMN_WIDTH, PALETTES } from "../constants/theme";
import { useSession, type Session } from "../data/session";
import { usePrompts } from "../hooks/prompts";
import { useSplashUntil } from "../services/splash";
import { CrashBoundary } from "../views/trouble/CrashBoundary";
import { UnopenedView } from "../views/trouble/UnopenedView";
import { SignedInNavigator } from "./SignedInNavigator";
import { useScreens } from "./useScreens";

const FONTS = { Inter_500Medium, Inter_700Bold, ...ICON_FONTS };

function Welcome({ session }: { session: Session }): ReactElement | null {
  const screens = useScreens({ isUrgent: true });
  return screens ? <screens.WelcomeNavigator session={session} /> : null;
}

function SessionScreens(): ReactElement | null {
  const session = useSession();
  switch (session.phase) {
    case "starting":
      return null;
    case "signedOut":
    case "unverified":
      return <Welcome key={session.phase} session={session} />;
    case "unopened":
      return <UnopenedView error={session.error} />;
    case "ready":
      return <SignedInNavigator key={session.user.id} workspace={session.workspace} />;
  }
}

export function App(): ReactElement {
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  const [hasFonts, fontError] = useFonts(FONTS);
  const hasSession = useSession(({ phase }) => phase !== "starting");
  const isShown = useSplashUntil((hasFonts || !!fontError) && hasSession);
  const hasPrompt = usePrompts(({ prompt }) => !!prompt);
  return (
    <ThemeProvider theme={palette}>
      <StatusBar style="auto" />
      <Page>
        <SafeAreaProvider
          style={{ width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", overflow: "hidden" }}
        >
          <KeyboardProvider>
            <DoubleTapGuard>
              <View style={{ flex: 1 }} aria-hidden={hasPrompt} {...{ inert: hasPrompt }}>
                <CrashBoundary>{isShown && <SessionScreens />}</CrashBoundary>
              </View>
              <ToastTimer />
              <PromptHost />
            </DoubleTapGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
      </Page>
    </ThemeProvider>
  );
}
