// Every call comes from loopback, as it does behind a proxy on the same machine, and names its caller in a header.
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../settings";
import { Client, newEmail, PASSWORD } from "../testing/client";
import { startTestServer, useTestServer } from "../testing/testServer";

const server = useTestServer({ local: false });
const OWNER = "198.51.100.1";

async function callFrom(ip, route, body, { url } = server) {
  const headers = { "content-type": "application/json", "x-forwarded-for": ip };
  const response = await fetch(`${url}/api/auth/${route}`, {
    method: "POST",
    headers,
    body: JSON.stringify(body),
  });
  return response.status;
}

async function lastOf(times, call) {
  for (let turn = 1; turn < times; turn++) await call(turn);
  return call(times);
}

test.each([
  ["one IPv4 address", () => "192.0.2.1"],
  ["one IPv6 network", (turn) => `2001:db8::${turn}`],
])("a stranger's sign-ups from %s do not keep an address from its owner", async (_name, ipOf) => {
  const owner = new Client(server);
  const signUp = (turn) => callFrom(ipOf(turn), "sign-up", { email: owner.email, password: "someone else" });
  expect([await lastOf(13, signUp), server.mailsTo(owner.email).length]).toEqual([429, 12]);

  const code = await owner.signUp();
  expect(await signUp(14)).toBe(429);
  expect(await owner.call("/auth/verify", { code })).toEqual({ status: 200 });
});

test("a stranger's requests and guesses do not keep an owner from resetting the password", async () => {
  const { email } = await Client.verified(server);
  const reset = (ip, code) => callFrom(ip, "reset", { email, code, password: "a new password" });
  const guess = () => reset("192.0.2.2", server.codeFor(email) === "000000" ? "111111" : "000000");
  for (let round = 0; round < 13; round++) {
    await callFrom("192.0.2.2", "forgot", { email });
    await lastOf(5, guess);
    server.pass(31_000);
  }
  await callFrom(OWNER, "forgot", { email });
  expect([await lastOf(5, guess), await reset(OWNER, server.codeFor(email))]).toEqual([429, 200]);
});

test("many IP addresses together get 48 codes and 60 guesses a day", async () => {
  const { email } = await Client.verified(server);
  const statuses = [];
  for (let caller = 0; caller < 50; caller++) {
    const ip = `203.0.113.${caller}`;
    await callFrom(ip, "forgot", { email });
    const guess = {
      email,
      code: server.codeFor(email) === "000000" ? "111111" : "000000",
      password: PASSWORD,
    };
    statuses.push(await callFrom(ip, "reset", guess), await callFrom(ip, "reset", guess));
    server.pass(31_000);
  }
  expect(server.mailsTo(email)).toHaveLength(1 + 48);
  expect(statuses).toEqual([...Array(60).fill(400), ...Array(40).fill(429)]);
});

test("with default settings, one caller behind the proxy locks out nobody else", async () => {
  const { email } = await Client.verified(server);
  expect(await lastOf(11, () => callFrom("192.0.2.3", "sign-in", { email, password: "not mine" }))).toBe(429);
  expect(await lastOf(110, () => callFrom("192.0.2.3", "sign-in", {}))).toBe(429);
  expect([
    await callFrom(OWNER, "sign-in", { email, password: PASSWORD }),
    await callFrom(OWNER, "sign-up", { email: newEmail(), password: PASSWORD }),
  ]).toEqual([200, 200]);
});

test("a reset clears the count of wrong passwords, for the account and for every address", async () => {
  const { email } = await Client.verified(server);
  const signIn = (ip, password) => callFrom(ip, "sign-in", { email, password });
  await lastOf(100, (turn) => signIn(`192.0.2.1${turn % 10}`, "not mine"));
  expect(await signIn(OWNER, PASSWORD)).toBe(429);

  await callFrom(OWNER, "forgot", { email });
  await callFrom(OWNER, "reset", { email, code: server.codeFor(email), password: PASSWORD });
  expect([await signIn(OWNER, PASSWORD), await signIn("192.0.2.10", PASSWORD)]).toEqual([200, 200]);
});

test.each([
  [{ HOST: "localhost" }, ["127.0.0.0/8", "::1"]],
  [{ HOST: "::1" }, ["127.0.0.0/8", "::1"]],
  [{ HOST: "0.0.0.0" }, undefined],
  [{ HOST: "::" }, undefined],
  [{ HOST: "tracker.example" }, undefined],
  [{ TRUST_PROXY: "192.0.2.7" }, ["192.0.2.7"]],
])("with %j the trusted proxies are %j", (env, trusted) =>
  expect(readSettings(env, false).TRUST_PROXY).toEqual(trusted),
);

// A test server listens on loopback whatever HOST says.
test.each([
  ["127.0.0.1", 400],
  ["0.0.0.0", 429],
])(
  "in local mode with HOST %s, calls past the 120th get %i, whoever they claim to be",
  async (HOST, status) => {
    const local = await startTestServer({ env: { HOST } });
    onTestFinished(() => local.stop());
    expect(await lastOf(121, () => callFrom("192.0.2.1", "sign-in", {}, local))).toBe(status);
    expect(await callFrom("192.0.2.2", "sign-in", {}, local)).toBe(status);
  },
);
