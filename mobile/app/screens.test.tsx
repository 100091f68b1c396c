// The real navigators and screens over real SQLite, as each phone platform draws them.
import "../locales/activate";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useSession } from "../data/session";
import { Workspace } from "../data/workspace";
import { deviceScheduler } from "../services/reminders/deviceScheduler";
import { system } from "../testing/fakeNotifications";
import { Phone } from "../testing/phone";
import { wordNotice } from "../utils/noticeWords";
import { App } from "./App";

// Jest cannot run a dynamic import, so the later screens are there from the start.
jest.mock("./laterScreens", () => ({
  ...jest.requireActual("./laterScreens"),
  later: (name) => require("./laterViews")[name],
  loadLaterScreens: () => undefined,
}));
jest.mock("expo-font", () => ({ useFonts: () => [true], isLoaded: () => true }));

const PATIENTLY = { timeout: 30_000 };
const sees = (text) => screen.findAllByText(text, {}, PATIENTLY);
async function tap(text) {
  const target = (await sees(text)).at(-1);
  await act(async () => void fireEvent.press(target));
}

async function withBoat() {
  const phone = await Phone.of();
  const ops = await phone.do(() =>
    assetOps({ type: "boat", name: "Miss Adeline", year: 1938 }, { templates: listFor("boat") }),
  );
  const workspace = new Workspace({
    ...phone,
    api: phone.api,
    scheduler: deviceScheduler,
    wordNotice,
    isOnline: () => false,
    onError: console.error,
  });
  useSession.setState(
    { phase: "ready", user: { id: phone.client.id, email: "owner@example.com" }, workspace },
    true,
  );
  return { phone, ops };
}

beforeEach(() => jest.useFakeTimers());

test("Sign up names what is wrong", async () => {
  useSession.setState({ phase: "signedOut" }, true);
  render(<App />);
  await tap("Sign up");
  expect(await sees("E-mail: is not an e-mail address")).toHaveLength(1);
});

test("Collection, Due, Settings, Info, Maintenance and the asset form all draw and work", async () => {
  const { phone, ops } = await withBoat();
  render(<App />);
  await sees("1 of 1");
  await tap("Due");
  await sees("bilge");
  await tap("Settings");
  await sees("Reminder time");
  await tap("Collection");
  await tap("Miss Adeline");
  await sees("Title and registration");
  await tap("Edit");
  fireEvent.changeText(await screen.findByLabelText("Make", {}, PATIENTLY), "Chris-Craft");
  await tap("Save");
  await sees("1938 Chris-Craft");
  await tap("Maintenance");
  await tap("Mark done");
  await sees(/^Done\. Next on/);
  expect(await act(() => phone.file(ops[0].id))).toMatchObject({
    asset: { make: "Chris-Craft" },
    entries: [{ type: "service" }],
  });
});

test("a notification's Mark done button works from a cold start", async () => {
  const { phone, ops } = await withBoat();
  const job = { id: ops[1].id, assetId: ops[0].id, due: ops[1].fields.setDue.date, canMarkDone: true };
  system.launch = {
    actionIdentifier: "markDone",
    notification: { request: { content: { data: { notice: JSON.stringify({ job }) } } } },
  };
  render(<App />);
  await sees(/^Done\. Next on/);
  await sees("Past entries");
  expect((await act(() => phone.file(ops[0].id))).entries).toMatchObject([{ activityId: job.id }]);
});
