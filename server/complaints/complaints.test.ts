import { afterAll, expect, test } from "vitest";
import { Client } from "../testing/client";
import { startComplaintSource } from "../testing/standIns";
import { useTestServer } from "../testing/testServer";

const source = await startComplaintSource();
const server = useTestServer({ env: { COMPLAINTS_URL: source.url } });
afterAll(source.stop);

const lookUp = async (make, model, year = 2005) =>
  (await Client.verified(server)).call("/complaints", { make, model, year });

test.each([
  ["ford", "Mustang fastback", ["102", "101"]],
  ["Ford", "f150", ["202", "201"]],
  ["Mercedes-Benz", "sl500", ["302", "301"]],
  ["Ford", "Anglia", []],
  ["Norton", "Commando", []],
])("%s %s has the complaints %j, newest first", async (make, model, numbers) =>
  expect((await lookUp(make, model)).complaints.map(({ odiNumber }) => odiNumber)).toEqual(numbers),
);

test("reads the date month first, and asks the source once a day", async () => {
  const { complaints } = await lookUp("Ford", "Mustang", 2006);
  expect(complaints[1]).toEqual({
    odiNumber: "101",
    components: "SERVICE BRAKES",
    summary: "The pedal sinks to the floor.",
    dateFiled: "2006-03-04",
  });
  const asked = source.asked;
  await lookUp("FORD", "mustang", 2006);
  await lookUp("Ford", "T", 1925);
  expect(source.asked).toBe(asked);
  server.pass(86_400_000);
  await lookUp("Ford", "Mustang", 2006);
  expect(source.asked).toBeGreaterThan(asked);
});

test("an error page is a failure, not an empty list", async () =>
  expect(await lookUp("Broken", "Any")).toMatchObject({ status: 502, code: "complaints_unavailable" }));
