// Two phones edit one field with no signal, and one of them has, or had, a wrong clock.
import { assetKind } from "@restoration/core/assets/asset";
import { edit } from "@restoration/core/records/ops";
import { assetOps } from "@restoration/core/testing/builders";
import { describe, expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";

const server = useTestServer();
const HOUR = 3_600_000;

const setClock = (phone, hoursAhead) => (phone.now = () => server.now() + hoursAhead * HOUR);

async function twoPhones(hoursAhead) {
  const client = await Client.verified(server);
  const [wrong, right] = [await Phone.of(client), await Phone.of(client)];
  setClock(wrong, hoursAhead);
  setClock(right, 0);
  const [{ id }] = await right.do(() => assetOps());
  await right.sync();
  // Nothing is written for a month, so the records' own stamps say little about the time.
  for (const wait of [0, 720 * HOUR]) {
    server.pass(wait);
    await wrong.sync();
  }
  const editAnHourLater = async (phone, patch) => {
    server.pass(HOUR);
    const { asset } = await phone.details(id);
    await phone.do(() => edit(assetKind, asset, patch));
  };
  const fieldsAfterSync = async () => {
    server.pass(HOUR);
    await wrong.restart();
    for (const phone of [right, wrong]) await phone.sync();
    return (await client.live("asset"))[0].fields;
  };
  return { wrong, right, editAnHourLater, fieldsAfterSync };
}

describe.each([
  [72, 72],
  [-72, -72],
  [72, 0],
  [-72, 0],
  [0, 72],
  [0, -72],
])("with a clock %i hours ahead at the last sync, and then %i", (before, after) => {
  test("the newer edit wins, whichever phone made it", async () => {
    const { wrong, right, editAnHourLater, fieldsAfterSync } = await twoPhones(before);
    setClock(wrong, after);
    await editAnHourLater(right, { make: "Older" });
    await editAnHourLater(wrong, { make: "Newer", model: "Older" });
    await editAnHourLater(right, { model: "Newer" });
    expect(await fieldsAfterSync()).toMatchObject({ make: "Newer", model: "Newer" });
  });

  test("edits from before and after the change each keep their true time", async () => {
    const { wrong, right, editAnHourLater, fieldsAfterSync } = await twoPhones(before);
    await editAnHourLater(wrong, { make: "Older", vin: "Older" });
    await editAnHourLater(right, { make: "Newer", model: "Older" });
    setClock(wrong, after);
    await editAnHourLater(wrong, { model: "Newer", vin: "Newer" });
    expect(await fieldsAfterSync()).toMatchObject({ make: "Newer", model: "Newer", vin: "Newer" });
  });
});
