import Constants from "expo-constants";
import { TurboModuleRegistry } from "react-native";

type SourceCode = { getConstants(): { scriptURL: string } };

const LOCAL_PORT = 8080;

function findServerUrl(): string {
  const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (apiUrl) return apiUrl.replace(/\/+$/, "");
  if (!__DEV__) throw new Error("This release was built without API_URL.");
  // A development build finds the server on the computer that serves its JavaScript.
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>("SourceCode").getConstants();
  return `http://${new URL(scriptURL).hostname}:${LOCAL_PORT}`;
}

export const SERVER_URL = findServerUrl();
