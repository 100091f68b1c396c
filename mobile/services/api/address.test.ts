function serverUrlOf({ apiUrl, isDevelopment }) {
  jest.resetModules();
  jest.replaceProperty(global, "__DEV__", isDevelopment);
  // Without a dev client the configuration has no `hostUri`, and only the script's own address names the computer.
  jest.doMock("expo-constants", () => ({ expoConfig: { extra: { apiUrl } } }));
  require("react-native").TurboModuleRegistry.getEnforcing("SourceCode").getConstants = () => ({
    scriptURL: "http://192.168.1.20:8081/index.bundle?platform=ios",
  });
  return require("./address").SERVER_URL;
}

test("a development build calls the computer that serves its JavaScript", () =>
  expect(serverUrlOf({ isDevelopment: true })).toBe("http://192.168.1.20:8080"));

test("a release calls API_URL, and never guesses without one", () => {
  expect(serverUrlOf({ apiUrl: "https://example.com/", isDevelopment: false })).toBe("https://example.com");
  expect(() => serverUrlOf({ isDevelopment: false })).toThrow("API_URL");
});
