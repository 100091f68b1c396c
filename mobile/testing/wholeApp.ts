// The whole app in a process of its own, used through its screens. The phone's stand-ins outlive each process.
import { setTimeout as sleep } from "node:timers/promises";
import { PASSWORD } from "../../server/testing/client";
import { network, nodeFetch, PhoneFormData, PhoneRequest } from "./fakeNetwork";
import { storage } from "./fakeStorage";

// Counted in tries, since compiling a screen for the first time can hold up everything for a minute.
const MOST_TRIES = 600;
const POLL_MS = 50;
// The app runs by the real clock. Its timers go through Jest only so that they can end with the process.
const REAL = [
  "Date",
  "hrtime",
  "performance",
  "nextTick",
  "queueMicrotask",
  "setImmediate",
  "clearImmediate",
];

/** Gives what `check` gives, once it no longer throws. */
export async function eventually(check) {
  for (let tries = 1; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries === MOST_TRIES) throw error;
      await sleep(POLL_MS);
    }
  }
}

let running;

export function closeApp() {
  if (!running) return;
  running.cleanup();
  running = undefined;
  network.forgetProcess();
  storage.forgetProcess();
  jest.clearAllTimers();
}

/** A cold start: every module is loaded afresh. */
export function launchApp() {
  closeApp();
  jest.resetModules();
  // Loaded first, since it would put Jest's timers back to their defaults.
  running = require("@testing-library/react-native/pure");
  jest.useFakeTimers({ advanceTimers: true, doNotFake: REAL });
  // Loading Expo sets its own globals, so it comes before the stand-ins for them.
  require("expo");
  Object.assign(global, {
    fetch: nodeFetch,
    XMLHttpRequest: PhoneRequest,
    FormData: PhoneFormData,
    IS_REACT_ACT_ENVIRONMENT: false,
  });

  const { AppState, Linking } = require("react-native");
  const onAppState = new Set();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_event, listener) => {
    onAppState.add(listener);
    return { remove: () => onAppState.delete(listener) };
  });

  require("../locales/activate");
  require("../app/startUp").startUp();
  const { fireEvent, render } = running;
  const screen = render(require("react").createElement(require("../app/App").App));

  const all = (words) => [...screen.queryAllByText(words), ...screen.queryAllByLabelText(words)];
  const find = (words) =>
    eventually(() => all(words).at(-1) ?? Promise.reject()).catch(() => screen.getByText(words));
  const app = {
    Linking,
    sees: find,
    seesNo: (words) => eventually(() => expect(all(words).length).toBe(0)),
    type: async (label, text) => fireEvent.changeText(await find(label), text),
    async tap(...targets) {
      for (const words of targets) fireEvent.press(await find(words));
    },
    async signIn({ email }) {
      await app.tap("Sign in");
      await app.sees("Welcome back");
      await app.type("E-mail", email);
      await app.type("Password", PASSWORD);
      await app.tap("Sign in");
      await app.sees("Collection");
      return app;
    },
    /** The user comes back from another app. */
    comeToFront: () =>
      ["background", "active"].forEach((state) => onAppState.forEach((listener) => listener(state))),
  };
  return app;
}
