// Stand-ins for the modules that exist only on a phone. They outlive a restart of the app, and each test gets a new phone.
import * as mockFileSystem from "./fakeFileSystem";
import * as mockIap from "./fakeIap";
import * as mockMedia from "./fakeMedia";
import * as mockNetwork from "./fakeNetwork";
import * as mockNotifications from "./fakeNotifications";
import * as mockStorage from "./fakeStorage";
import * as mockViews from "./fakeViews";

jest.mock("@bugsnag/expo", () => ({ isStarted: () => false }));
jest.mock("@react-native-community/datetimepicker", () => mockViews.datePicker);
jest.mock("@react-native-community/netinfo", () => mockNetwork.netInfo);
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: mockNetwork.network.serverUrl } } },
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-document-picker", () => mockMedia.documentPicker);
jest.mock("expo-file-system", () => mockFileSystem);
jest.mock("expo-font", () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock("expo-iap", () => mockIap);
jest.mock("expo-image", () => ({ Image: mockViews.Image }));
jest.mock("expo-image-manipulator", () => mockMedia.imageManipulator);
jest.mock("expo-image-picker", () => mockMedia.imagePicker);
jest.mock("expo-intent-launcher", () => mockMedia.intentLauncher);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", currencyCode: "USD", regionCode: "US" }],
  getCalendars: () => [{ timeZone: "America/New_York" }],
}));
jest.mock("expo-notifications", () => mockNotifications);
jest.mock("expo-print", () => mockMedia.print);
jest.mock("expo-secure-store", () => mockStorage.secureStore);
jest.mock("expo-sharing", () => mockMedia.sharing);
jest.mock("expo-sqlite", () => mockStorage.sqlite);
jest.mock("react-native-keyboard-controller", () => ({
  ...require("react-native-keyboard-controller/jest"),
  ...mockViews.keyboardViews,
}));
jest.mock("react-native-mmkv", () => mockStorage.mmkv);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-pdf-renderer", () => mockViews.PdfRenderer);
jest.mock("react-native-webview", () => ({ WebView: mockViews.WebView }));
jest.mock("react-native-zip-archive", () => require("./fakeZipArchive"));

function resetPhone() {
  mockFileSystem.disk.erase();
  mockNetwork.network.isConnected = true;
  for (const part of [mockIap.shop, mockMedia.media, mockNotifications.system, mockStorage.storage])
    part.reset();
}

resetPhone();
afterEach(resetPhone);
afterAll(mockFileSystem.disk.erase);
jest.mock("react-native-nitro-image", () => require("./fakeMedia").nitroImage);
