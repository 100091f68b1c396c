// The real Bugsnag client, with its request caught before it leaves.
import Constants from "expo-constants";

jest.unmock("@bugsnag/expo");
jest.mock(
  "@bugsnag/delivery-expo/queue",
  () =>
    class {
      init = async () => undefined;
      peek = async () => null;
      enqueue = async () => undefined;
    },
);
jest.mock(
  "@bugsnag/delivery-expo/network-status",
  () =>
    class {
      isConnected = true;
      watch = () => undefined;
    },
);
jest.mock("expo-crypto", () => ({ digestStringAsync: async () => "", CryptoDigestAlgorithm: {} }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { version: "1.0.0", extra: {} }, platform: {}, installationId: "DEVICE-ID" },
}));
jest.mock("expo-device", () => ({ modelName: "DEVICE-MODEL", manufacturer: "DEVICE-MAKER" }));
jest.mock("expo-secure-store", () => ({
  getItem: () => "DEVICE-ID",
  getItemAsync: async () => "DEVICE-ID",
  setItem: () => undefined,
}));

test("an unhandled error is reported with the user id and its stack, and nothing else of the user or the phone", async () => {
  const sent = new Promise(
    (caught) => (global.fetch = async (_url, { body }) => (caught(body), { ok: true, text: async () => "" })),
  );
  const Bugsnag = require("@bugsnag/expo");
  const { startCrashReports, tagReports } = require("./crashReports");
  startCrashReports();
  expect(Bugsnag.isStarted()).toBe(false);

  Constants.expoConfig.extra.bugsnag = { apiKey: "0".repeat(32) };
  ErrorUtils.setGlobalHandler(() => undefined);
  startCrashReports();
  tagReports("user-1");
  const error = new TypeError("PRIVATE owner@example.com\n    at PRIVATE (VIN:12:34)", {
    cause: new Error("PRIVATE cause"),
  });
  ErrorUtils.getGlobalHandler()(
    Object.assign(error, { config: { headers: { Authorization: "Bearer PRIVATE" } } }),
    false,
  );

  const body = await sent;
  expect(body).not.toMatch(/PRIVATE|example\.com|DEVICE/);
  const [event] = JSON.parse(body).events;
  expect([event.user, event.device, event.breadcrumbs, event.unhandled]).toEqual([
    { id: "user-1" },
    {},
    [],
    true,
  ]);
  expect(event.exceptions[0]).toMatchObject({
    errorClass: "TypeError",
    stacktrace: expect.arrayContaining([expect.objectContaining({ file: __filename })]),
  });
});
