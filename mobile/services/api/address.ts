import Constants from "expo-constants";

const LOCAL_PORT = 8080;
// A development build finds the server on the computer that serves its JavaScript.
const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";

export const SERVER_URL: string =
  Constants.expoConfig?.extra?.apiUrl ?? `http://${developmentHost}:${LOCAL_PORT}`;
