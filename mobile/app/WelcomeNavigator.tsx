// The peach screens. Until the e-mail is verified, they are the only ones there are.
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "styled-components/native";
import type { Routes } from "../constants/routes";
import { WELCOME_PALETTES } from "../constants/theme";
import { hasSignedInBefore, type Session } from "../data/session";
import { later, route } from "./laterScreens";
import { DOCUMENT_TITLE } from "./linking";
import { CARD, useNavigationTheme } from "./navigationLook";

const Stack = createStackNavigator<Routes>();
const SignUp = later("SignUpView");
const SignIn = later("SignInView");
const Verify = later("VerifyView");
const ForgotPassword = route(later("ForgotPasswordView"));

export function WelcomeNavigator({ session }: { session: Session }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <ThemeProvider theme={WELCOME_PALETTES[useColorScheme() === "dark" ? "dark" : "light"]}>
      <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
        {session.phase === "unverified" ? (
          <Stack.Navigator screenOptions={CARD}>
            <Stack.Screen name="Verify" component={Verify} />
          </Stack.Navigator>
        ) : (
          <Stack.Navigator screenOptions={CARD} initialRouteName={hasSignedInBefore() ? "SignIn" : "SignUp"}>
            <Stack.Screen name="SignUp" component={SignUp} />
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
          </Stack.Navigator>
        )}
      </NavigationContainer>
    </ThemeProvider>
  );
}
