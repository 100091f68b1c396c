// An app and a server of different formats exchange nothing, and lose nothing by it.
import { SYNC_FORMAT, syncMediaType } from "@restoration/core/sync/contract";
import { assetOps } from "@restoration/core/testing/builders";
import Fastify from "fastify";
import { expect, onTestFinished, test, vi } from "vitest";
import { handleError } from "../../../server/http/errors";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";

const server = useTestServer();

// Version 0.2.0 parks a change on a 413 or a refusal, signs out on a 401, and retries after any other failure.
test.each([
  ["names no format, as 0.2.0", "application/json", 426, "app_outdated", /Update this app/],
  ["is older", syncMediaType(SYNC_FORMAT - 1), 426, "app_outdated", /Update this app/],
  ["is newer", syncMediaType(SYNC_FORMAT + 1), 415, "server_outdated", /server needs an update/],
])(
  "an app that %s is told what to update, and its change is not judged",
  async (_, type, status, code, words) => {
    const client = await Client.verified(server);
    const change = client.changeOf(assetOps());
    const bodies = {
      push: { scope: "account", changes: [change] },
      pull: { cursors: {} },
    };
    for (const [name, body] of Object.entries(bodies)) {
      const request = { method: "POST", headers: { "content-type": type }, body: JSON.stringify(body) };
      const response = await client.request(`/sync/${name}`, request);
      expect([response.status, await response.json()]).toEqual([
        status,
        { code, message: expect.stringMatching(words) },
      ]);
    }
    expect(await client.pullAll()).toEqual([]);
    expect((await client.push([change])).outcomes).toEqual([{ id: change.id, refusal: null }]);
    expect(await client.live("asset")).toHaveLength(1);
  },
);

test("a server that reads plain JSON, as 0.2.0 does, is handed nothing, and the work goes up after its update", async () => {
  const handler = vi.fn(async () => ({}));
  const oldServer = Fastify({ forceCloseConnections: true }).setErrorHandler(handleError);
  oldServer.post("/api/sync/:name", handler);
  onTestFinished(() => oldServer.close());
  const client = await Client.verified(server);
  client.server = { url: await oldServer.listen({ port: 0, host: "127.0.0.1" }) };
  const phone = await Phone.of(client);

  await expect(phone.sync()).rejects.toMatchObject({ code: "server_outdated" });
  await phone.do(() => assetOps());
  const before = phone.db.state.getState();
  await expect(phone.sync()).rejects.toMatchObject({ code: "server_outdated" });
  expect(handler).not.toHaveBeenCalled();
  expect(phone.db.state.getState()).toBe(before);

  client.server = server;
  await phone.sync();
  expect([phone.outbox, (await client.live("asset")).length]).toEqual([[], 1]);
});
