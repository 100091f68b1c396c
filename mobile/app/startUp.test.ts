// The app as the system starts it, with no screen and no server.
import "../locales/activate";
import { addDays, localDay } from "@restoration/core/dates/day";
import { assetOps } from "@restoration/core/testing/builders";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";
import { commit } from "../data/commit";
import { useSession } from "../data/session";
import { openUserDatabase } from "../services/database/expoDriver";
import { deviceStorage } from "../services/deviceStorage";
import { useIsOnline } from "../services/network";
import { deviceScheduler } from "../services/reminders/deviceScheduler";
import { system } from "../testing/fakeNotifications";
import { Phone } from "../testing/phone";
import { startUp } from "./startUp";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => "token" }));
jest.mock("../services/database/expoDriver", () => ({ openUserDatabase: jest.fn() }));
jest.mock("../services/files/userFiles", () => ({
  openUserFiles: require("../testing/memoryFiles").memoryFiles,
}));

const DAY_MS = 86_400_000;
const runBackgroundTask = () => TaskManager.defineTask.mock.calls[0][1]();

beforeAll(async () => {
  jest.useFakeTimers();
  const phone = await Phone.of();
  const today = localDay(Date.now());
  const assets = Array.from({ length: 100 }, (_, index) =>
    assetOps({ name: `Car ${index}`, insuranceExpiry: addDays(today, 40 + index) }),
  );
  await commit(phone.db, assets);
  openUserDatabase.mockResolvedValue(phone.sql);
  deviceStorage.set("user", { id: phone.client.id, email: "owner@example.com", emailVerified: true });
  await deviceScheduler.requestPermission();
  useIsOnline.setState(false, true);
  AppState.currentState = "background";
  startUp();
});

test("the background task replaces the notifications that have fired, with no screen or connection", async () => {
  const [[name]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 12 * 60 });
  expect([await runBackgroundTask(), system.scheduled.size]).toEqual([1, 60]);

  jest.setSystemTime(Date.now() + 45 * DAY_MS);
  for (const { id, fireAt } of await deviceScheduler.pending())
    if (fireAt <= Date.now()) system.scheduled.delete(id);
  expect(system.scheduled.size).toBeLessThan(45);
  expect([await runBackgroundTask(), system.scheduled.size]).toEqual([1, 60]);
});

test("the app polls every 30 seconds in front, and never in the background", async () => {
  await jest.advanceTimersByTimeAsync(0);
  const poll = jest.spyOn(useSession.getState().workspace, "poll");
  await jest.advanceTimersByTimeAsync(90_000);
  expect(poll).not.toHaveBeenCalled();
  AppState.currentState = "active";
  await jest.advanceTimersByTimeAsync(90_000);
  expect(poll).toHaveBeenCalledTimes(3);
});
