// The server is rolled back to before an account existed, and its user signs up again with the same address.
import { setPreferences } from "@restoration/core/accounts/preferences";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { takeSnapshot } from "../../../server/testing/rollbacks";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";

const server = useTestServer();

test.each([1, 2])("all goes up under the new id, unsent settings too, after %i sign-ups", async (signUps) => {
  const rollBack = await takeSnapshot(server);
  const lost = await Client.verified(server);
  const records = everyKind(lost.id);
  await lost.seed([Object.values(records)]);
  let phone = await Phone.of(lost);
  await phone.sync();
  await phone.do(({ userId }) => setPreferences(userId, { currency: "GBP" }));
  await phone.do(({ userId }) =>
    opOf("note", records.project, { authorId: userId, date: "2020-01-02", body: "Unsent" }),
  );
  const { length } = await phone.shown();

  for (let count = 0; count < signUps; count++) {
    await rollBack();
    phone = await Phone.of(await Client.verified(server, undefined, lost.email), phone.sql);
  }
  const newPhone = await Phone.of(phone.client);
  for (const each of [phone, newPhone]) {
    await each.sync();
    expect(each.outbox).toEqual([]);
    expect(each.db.state.getState().account.preferences).toMatchObject({
      reminderHour: 7,
      currency: "GBP",
    });
  }
  const shown = await newPhone.shown();
  expect([await phone.shown(), shown.length]).toEqual([shown, length]);
  expect(JSON.stringify(shown)).not.toContain(lost.id);
});
