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

test.each([
  ["Chevy", "Corvette", 2005, { field: "make", names: ["CHEVROLET", "FORD", "MERCEDES-BENZ"] }],
  ["Chevrolet", "Vette", 2005, { field: "model", names: ["COBALT", "CORVETTE"] }],
  ["Mercedes Benz", "Gullwing", 2005, { field: "model", names: ["SL 500"] }],
  ["Ford", "Anglia", 2005, undefined],
  ["Chevy", "Corvette", 1953, undefined],
])("%s %s of %i is unrecognised: %j, from the cache too", async (make, model, year, unrecognised) => {
  for (let turn = 0; turn < 2; turn++)
    expect(await lookUp(make, model, year)).toEqual({ status: 200, complaints: [], unrecognised });
});

test.each([
  ["Ford", "F-150", [["F-150 SUPER CREW", "F-150 SUPERCAB"], ["F-150 SUPER CREW"]]],
  ["Ford", "Mustang", [undefined, undefined]],
  ["Mercedes-Benz", "SL500", [undefined, undefined]],
])("%s %s names the models only if several match: %j", async (make, model, labels) =>
  expect((await lookUp(make, model)).complaints.map(({ models }) => models)).toEqual(labels),
);

test.each(["Broken", "Forbidden"])("an error (%s) is a failure, not an empty list", async (make) =>
  expect(await lookUp(make, "Any")).toMatchObject({ status: 502, code: "complaints_unavailable" }),
);
