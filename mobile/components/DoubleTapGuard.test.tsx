import { render, screen } from "@testing-library/react-native";
import { DoubleTapGuard } from "./DoubleTapGuard";

/** Whether each touch goes on to the controls. Jest's renderer has no responder system to ask. */
function passed(touches) {
  render(<DoubleTapGuard>{null}</DoubleTapGuard>);
  return touches.map(([timestamp, pageY]) => {
    const event = { nativeEvent: { pageX: 200, pageY, timestamp }, stopPropagation: jest.fn() };
    expect(screen.root.props.onStartShouldSetResponderCapture(event)).toBe(false);
    return event.stopPropagation.mock.calls.length === 0;
  });
}

test("a burst of taps on one spot counts once, and a tap after a pause counts again", () => {
  const touches = [0, 50, 300, 700, 1200].map((time, index) => [time, 400 + index]);
  expect(passed(touches)).toEqual([true, false, false, false, true]);
});

test("quick taps on neighbouring rows all count", () => {
  const touches = [400, 444, 400].map((pageY, index) => [index * 100, pageY]);
  expect(passed(touches)).toEqual([true, true, true]);
});
