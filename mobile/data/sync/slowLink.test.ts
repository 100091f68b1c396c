// A sync request waits for a slow link, and gives up on a dead one.
import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { createApi } from "../../services/api/client";

/** Starts a push to a server that answers only as the test says, with timers that the test moves. */
async function startPush(characters) {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => {
    vi.useRealTimers();
    server.closeAllConnections();
    server.close();
  });
  const api = createApi({ baseUrl: `http://127.0.0.1:${server.address().port}`, token: () => null });
  const reply = api.push({ text: "x".repeat(characters) }).catch(({ code }) => code);
  const [request, response] = await once(server, "request");
  await once(request.resume(), "end");
  return { reply, response };
}

test("a change of 698 KB has the 44 seconds that it takes at 128 kbit/s", async () => {
  const { reply, response } = await startPush(698_000);
  vi.advanceTimersByTime(44_000);
  response.end("{}");
  expect(await reply).toEqual({});
});

test("a reply may take any time while it keeps arriving", async () => {
  const { reply, response } = await startPush(0);
  for (const part of ["[1,", "2,", "3,"]) {
    response.write(part);
    // Progress is reported three times a second.
    await sleep(700);
    vi.advanceTimersByTime(20_000);
  }
  response.end("4]");
  expect(await reply).toEqual([1, 2, 3, 4]);
});

test("a small request that gets no answer is given up after 30 seconds", async () => {
  const { reply } = await startPush(0);
  vi.advanceTimersByTime(31_000);
  expect(await reply).toBe("unreachable");
});
