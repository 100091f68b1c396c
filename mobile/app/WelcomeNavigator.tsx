// The peach screens. Until the e-mail is verified, they are the only ones there are.
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "styled-components/native";
import { WELCOME_PALETTES } from "../constants/theme";
import { hasSignedInBefore, type Session } from "../data/session";
import { SignInView, SignUpView } from "../views/welcome/CredentialsView";
import { ForgotPasswordView } from "../views/welcome/ForgotPasswordView";
import { VerifyView } from "../views/welcome/VerifyView";
import { DOCUMENT_TITLE } from "./linking";
import { CARD, useNavigationTheme } from "./navigationLook";

export type WelcomeParams = {
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
  Verify: undefined;
};

const Stack = createStackNavigator<WelcomeParams>();

export function WelcomeNavigator({ session }: { session: Session }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <ThemeProvider theme={WELCOME_PALETTES[useColorScheme() === "dark" ? "dark" : "light"]}>
      <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
        {session.phase === "unverified" ? (
          <Stack.Navigator screenOptions={CARD}>
            <Stack.Screen name="Verify" component={VerifyView} />
          </Stack.Navigator>
        ) : (
          <Stack.Navigator screenOptions={CARD} initialRouteName={hasSignedInBefore() ? "SignIn" : "SignUp"}>
            <Stack.Screen name="SignUp" component={SignUpView} />
            <Stack.Screen name="SignIn" component={SignInView} />
            <Stack.Screen name="ForgotPassword">
              {({ route }) => <ForgotPasswordView {...route.params} />}
            </Stack.Screen>
          </Stack.Navigator>
        )}
      </NavigationContainer>
    </ThemeProvider>
  );
}
