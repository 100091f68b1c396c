// The real navigators and screens over real SQLite, as each phone platform draws them.
import { GLYPHS } from "../assets/icons/glyphs";
import "../locales/activate";
import { FREE_SUBSCRIPTION } from "@restoration/core/plans/plan";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useSession } from "../data/session";
import { saveSubscription } from "../data/sync/replies";
import { Workspace } from "../data/workspace";
import { deviceScheduler } from "../services/reminders/deviceScheduler";
import { shop } from "../testing/fakeIap";
import { media } from "../testing/fakeMedia";
import { staysAboveKeyboard } from "../testing/fakeViews";
import { Phone } from "../testing/phone";
import { wordNotification } from "../utils/notificationWords";
import { App } from "./App";

const PATIENTLY = { timeout: 30_000 };
const sees = (text) => screen.findAllByText(text, {}, PATIENTLY);
async function tap(text) {
  const target = (await sees(text)).at(-1);
  await act(async () => void fireEvent.press(target));
}

async function tapLabelled(label) {
  const target = await screen.findByLabelText(label, {}, PATIENTLY);
  await act(async () => void fireEvent.press(target));
}

/** Also checks that the keyboard cannot cover the input. */
async function type(label, text) {
  const input = (await screen.findAllByLabelText(label, {}, PATIENTLY)).at(-1);
  expect(staysAboveKeyboard(input)).toBe(true);
  fireEvent.changeText(input, text);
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
    wordNotification,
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
  await sees(`bilge ${GLYPHS.flag}`);
  await tap("Settings");
  await sees("Reminder time");
  await tap("Collection");
  await tap("Miss Adeline");
  await sees("Title and registration");
  await tap("Edit");
  await type("Make", "Chris-Craft");
  await tap("Save");
  await sees("1938 Chris-Craft");
  await tap("Maintenance");
  await tap("Mark done");
  await sees(/^Miss Adeline: .+ done\. Next on/);
  expect(await act(() => phone.details(ops[0].id))).toMatchObject({
    asset: { make: "Chris-Craft" },
    entries: [{ type: "service" }],
  });
});

test("a project's six tabs and the album's viewer all draw and work", async () => {
  const { phone, ops } = await withBoat();
  const [project] = await phone.do(() => projectOps(ops[0].id));
  await phone.do(({ userId }) =>
    opOf("attachment", project, { place: "album", mediaType: "image/jpeg", authorId: userId }),
  );
  render(<App />);
  await tap("Projects");
  await tap("Rebuild");
  await sees("Engine");
  await tap("Tasks");
  await type("Write a task…", "Strip the hull");
  await tapLabelled("Add task");
  await sees("To do");
  for (const [tab, words] of [
    ["Time", "Start timer"],
    ["Parts", "Add a part"],
    ["Notes", /^No notes yet/],
    ["Photos", "Add photos"],
  ]) {
    await tap(tab);
    await sees(words);
  }
  await tapLabelled("Photo · Final");
  await tap("Add a caption");
  await type("Caption", "The transom");
  await tapLabelled("Save");
  await sees("The transom");
  expect((await act(() => phone.project(project.id))).tasks).toMatchObject([{ title: "Strip the hull" }]);
});

test("the editors on Info and Budget stay above the keyboard", async () => {
  const { phone, ops } = await withBoat();
  await phone.do(() => projectOps(ops[0].id));
  render(<App />);
  await tap("Miss Adeline");
  await tap("Tell its story");
  await type("History", "Found in a barn");
  await tapLabelled("Save");
  await sees("Found in a barn");
  await tap("Projects");
  await tap("Rebuild");
  await tap("Engine");
  await type("Budget for Engine", "1200");
  await tapLabelled("Save");
  await sees(/\$1,200/);
});

test.each([
  ["the dossier", ["Miss Adeline", "Dossier"]],
  ["the insurance schedule", ["Insurance schedule"]],
])("%s is previewed and shared", async (_name, taps) => {
  const { phone } = await withBoat();
  await phone.db.transact(({ syncState }) => ({ syncState: { ...syncState, isInitialSyncDone: true } }));
  render(<App />);
  for (const text of taps) await tap(text);
  const preview = await screen.findByLabelText("Preview", {}, PATIENTLY);
  expect(preview.props.source.html).toContain("Miss Adeline");
  await tap("Share PDF");
  expect(media.shared).toMatchObject([{ name: expect.stringMatching(/\.pdf$/) }]);
});

test("a plan that the server has forgotten is offered to it again from the store", async () => {
  const { phone } = await withBoat();
  const paid = { ...FREE_SUBSCRIPTION, plan: "rat", assetLimit: 2 };
  useSession.getState().workspace.options.api.recordPurchase = async () => paid;
  shop.owned = [{ id: "1", purchaseToken: "token", productId: "rat_month", purchaseState: "purchased" }];
  await saveSubscription(phone.db, paid);
  render(<App />);
  await sees("1 of 2");
  await act(() => saveSubscription(phone.db, FREE_SUBSCRIPTION));
  await sees("1 of 2");
  expect(phone.db.state.getState().syncState.subscription).toEqual(paid);
});

test("a screen that fails to draw is reported, and the user carries on", async () => {
  const reported = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { phone } = await withBoat();
  await phone.sql.exec("alter table cards rename to hidden");
  render(<App />);
  await sees(/^Something went wrong on that screen/);
  expect(String(reported.mock.calls)).toContain("no such table: cards");
  await phone.sql.exec("alter table hidden rename to cards");
  await tap("Carry on");
  await sees("Miss Adeline");
  reported.mockRestore();
});
