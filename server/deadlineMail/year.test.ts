// A year of mail from two processes over real SMTP, against a model that shares no code with the server.
import { setPreferences } from "@restoration/core/accounts/preferences";
import { assetOps, randomFrom } from "@restoration/core/testing/builders";
import { fork } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { Client } from "../testing/client";
import { startSmtp } from "../testing/smtp";
import { startTestServer } from "../testing/testServer";

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const START = Date.parse("2031-01-01");
const PUBLIC_URL = "https://tracker.example.com";
const dayOfYear = (days) => new Date(START + days * DAY).toISOString().slice(0, 10);

const OWNERS = [
  { zone: "America/New_York", hour: 9 },
  { zone: "Europe/Berlin", hour: 2 },
  { zone: "Pacific/Auckland", hour: 0 },
  { zone: "America/New_York", hour: 9 },
  { zone: "Asia/Kolkata", hour: 23, unsubscribesOn: 180 },
];
// In days of the year.
const SMTP_OUTAGE = [100, 103];
const SERVER_OUTAGE = [200, 205];
const RESTARTS = [40, 260];
const CRASH = 150;
// Every owner has deadlines on the days when the clocks change in Berlin, and ones that meet the crash and each outage.
const AWKWARD_DAYS = [88, 298, CRASH, 101, 115, 202, 216];

function startMailProcess(env) {
  const child = fork("server/testing/mailProcess.ts", { env, execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  let answer;
  child.on("message", (faults) => answer(faults)).on("exit", () => answer?.([]));
  return {
    pass: (now) => new Promise((resolve) => ((answer = resolve), child.send(now))),
    kill: () => (child.kill("SIGKILL"), exited),
  };
}

async function addOwner(server, random, owner) {
  const client = await Client.verified(server, "professional");
  const dueDays = [...AWKWARD_DAYS, ...Array.from({ length: 4 }, () => 16 + random.below(345))];
  const assets = dueDays.map((days, index) =>
    assetOps({
      name: `Car${index}`,
      [random.pick(["insuranceExpiry", "registrationExpiry"])]: dayOfYear(days),
    }),
  );
  await client.seed([setPreferences(client.id, { reminderHour: owner.hour }), ...assets]);
  await client.call("/sync/pull", { cursors: {}, timeZone: owner.zone });
  return { ...owner, email: client.email, dueDays };
}

/** Each mail is due in the first working hour at which the owner's wall clock has reached its time. */
function expectedMails({ zone, hour, dueDays, unsubscribesOn = Infinity }, workingHours) {
  const wallClock = new Intl.DateTimeFormat("sv-SE", {
    timeZone: zone,
    dateStyle: "short",
    timeStyle: "short",
  });
  const hours = workingHours.map((at) => ({ at, shown: wallClock.format(at) }));
  const mails = {};
  dueDays.forEach((days, index) => {
    for (const day of [days - 14, days]) {
      const { at } = hours.find(({ shown }) => shown >= `${dayOfYear(day)} ${String(hour).padStart(2, "0")}`);
      if (at < START + unsubscribesOn * DAY) mails[at] = [...(mails[at] ?? []), `Car${index}`].sort();
    }
  });
  return Object.keys(mails)
    .sort()
    .map((at) => [new Date(Number(at)), mails[at]]);
}

test("in a year with restarts, a crash and two outages, no mail is missed, doubled, or sent after unsubscribing", async () => {
  const server = await startTestServer();
  server.pass(START - HOUR - server.now());
  const random = randomFrom(17);
  const owners = [];
  for (const owner of OWNERS) owners.push(await addOwner(server, random, owner));

  let smtp = await startSmtp();
  const { received } = smtp;
  const { DATA_DIR, DATABASE_URL } = server.services.settings;
  let processes = [];
  const killAll = () => Promise.all(processes.splice(0).map((each) => each.kill()));
  const startBoth = () =>
    [1, 2].map(() => startMailProcess({ DATA_DIR, DATABASE_URL, PUBLIC_URL, SMTP_URL: smtp.url }));
  onTestFinished(() => killAll().then(() => Promise.all([smtp.stop(), server.stop()])));
  const mailsTo = ({ email }) => received.filter(({ to }) => to === email);

  const workingHours = [];
  const faults = new Set();
  let crashes = 0;
  for (let hours = 0; hours < 365 * 24; hours++) {
    const [now, day] = [START + hours * HOUR, hours / 24];
    const isDuring = ([from, until]) => from <= day && day < until;
    if (RESTARTS.includes(day) || isDuring(SERVER_OUTAGE)) await killAll();
    if (isDuring(SERVER_OUTAGE)) continue;
    if (!processes.length) processes = startBoth();
    if (day === SMTP_OUTAGE[0]) await smtp.stop();
    if (day === SMTP_OUTAGE[1]) smtp = await startSmtp(smtp.port, received);
    // Both die in the middle of the next mail.
    if (day === CRASH) smtp.refusalOf = async () => void (crashes || (await killAll()));
    for (const owner of owners.filter(({ unsubscribesOn }) => unsubscribesOn === day)) {
      const link = mailsTo(owner)[0].unsubscribeUrl.replace(PUBLIC_URL, server.url);
      await fetch(link, { method: "POST", body: new URLSearchParams("List-Unsubscribe=One-Click") });
    }

    for (const fault of (await Promise.all(processes.map((each) => each.pass(now)))).flat())
      faults.add(fault);
    for (const mail of received) mail.at ??= new Date(now);
    if (!processes.length) crashes++;
    else if (!isDuring(SMTP_OUTAGE)) workingHours.push(now);
  }

  expect([crashes, ...faults]).toEqual([1, "mail_unavailable"]);
  expect(received.length).toBeGreaterThan(70);
  for (const owner of owners) {
    const mails = mailsTo(owner).map(({ at, text }) => [at, text.match(/\bCar\d+(?=[,:])/g).sort()]);
    expect(mails).toEqual(expectedMails(owner, workingHours));
    const days = mails.map(([at]) => at.toLocaleDateString("en", { timeZone: owner.zone }));
    expect(new Set(days).size).toBe(days.length);
  }
});
