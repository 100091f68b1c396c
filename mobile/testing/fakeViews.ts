// Stand-ins for native views.
import { readFileSync, rmSync } from "node:fs";
import { createElement } from "react";
import { Platform, Pressable } from "react-native";
import { disk, File } from "./fakeFileSystem";

/** Only on iOS does the library turn one detector type into the array that the native view needs. */
export function WebView(props) {
  if (Platform.OS === "android" && typeof props.dataDetectorTypes === "string")
    throw new Error("dataDetectorTypes: a string cannot be cast to an array");
  return createElement("WebView", props);
}

/** On Android the library catches only IOException, and a PDF with a password throws another. */
export function PdfRenderer(props) {
  const bytes = readFileSync(new File(props.source).path);
  if (Platform.OS === "android" && bytes.includes("/Encrypt"))
    throw new Error("SecurityException: password required");
  return createElement("PdfRenderer", props);
}

/** Both phones answer with the instant that they were opened at, moved to the chosen day of the given zone. */
function chooseDay({ value, timeZoneName, onValueChange }) {
  if (!(value instanceof Date) || Number.isNaN(value.getTime()))
    throw new Error("A date must be given as `value`");
  const shown = new Date(value.toLocaleDateString("en-CA", { timeZone: timeZoneName }));
  const chosen = new Date(value.getTime() + Date.parse(datePicker.userChooses) - shown.getTime());
  onValueChange({ nativeEvent: { timestamp: chosen.getTime() } }, chosen);
}

export const datePicker = {
  __esModule: true,
  userChooses: "",
  default: (props) =>
    createElement(Pressable, { "aria-label": "Days of the month", onPress: () => chooseDay(props) }),
  DateTimePickerAndroid: {
    open(props) {
      if (Platform.OS !== "android")
        throw new Error("DateTimePickerAndroid is not supported on this platform");
      chooseDay(props);
    },
  },
};

/** expo-image keeps a copy on the disk of each picture that it has shown. */
export function Image(props) {
  disk.write(`cache/images/${props.source.uri.split("/").at(-1)}`, "");
  return createElement("ExpoImage", props);
}
Image.clearDiskCache = async () => rmSync(disk.pathOf("cache/images"), { recursive: true, force: true });
Image.clearMemoryCache = async () => true;

/** No phone resizes a plain view for the keyboard, so an input needs one of these around it. */
export const keyboardViews = {
  KeyboardAwareScrollView: "KeyboardAwareScrollView",
  KeyboardAvoidingView: "KeyboardAvoidingView",
};

export const staysAboveKeyboard = (element) =>
  !!element && (Object.values(keyboardViews).includes(element.type) || staysAboveKeyboard(element.parent));
