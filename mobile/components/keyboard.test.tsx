import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { SPACE } from "../constants/theme";
import { ShrinkingScroll } from "./keyboard";

test.each([
  { fieldTop: 20, y: 0 },
  { fieldTop: 500, y: 250 + SPACE.gutter },
])("a sheet that shrinks to 300 points still shows the focused field at $fieldTop", ({ fieldTop, y }) => {
  const field = { measureLayout: (_content, answer) => answer(0, fieldTop, 320, 50) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  render(<ShrinkingScroll />);
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: 300 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y, animated: false });
});
