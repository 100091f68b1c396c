// Stand-ins for the modules that exist only on a phone.
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("@bugsnag/expo", () => ({ isStarted: () => false }));
jest.mock("react-native-mmkv", () => {
  const held = new Map();
  return {
    createMMKV: () => ({
      getAllKeys: () => [...held.keys()],
      getString: (key) => held.get(key),
      set: (key, value) => held.set(key, value),
    }),
  };
});
jest.mock("expo-iap", () => require("./fakeIap"));
jest.mock("expo-notifications", () => require("./fakeNotifications"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", currencyCode: "USD", regionCode: "US" }],
}));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-intent-launcher", () => ({}));
