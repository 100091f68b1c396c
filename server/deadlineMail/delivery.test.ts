// Deadline mail as a real mail server gets it, and its link.
import { assetOps } from "@restoration/core/testing/builders";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createMailer } from "../mail/mailer";
import { readSettings } from "../settings";
import { Client } from "../testing/client";
import { PUBLIC_URL, useDeadlineMail } from "../testing/deadlineMail";
import { startSmtp } from "../testing/smtp";
import { startMailingDeadlines } from "./pass";

const world = useDeadlineMail();
let smtp, neighbour;

beforeEach(async () => {
  neighbour = await Client.verified(world.server);
  await world.owner.seed([assetOps({ insuranceExpiry: "2031-03-04" })]);
  smtp = await startSmtp();
  world.server.services.mailer = createMailer({ SMTP_URL: smtp.url });
});
afterEach(() => smtp.stop());

const switchOf = async (client) => (await client.live("preferences"))[0]?.fields.mailsDeadlines ?? true;
const multipartForm = new FormData();
multipartForm.set("List-Unsubscribe", "One-Click");

test.each([
  ["URL-encoded", new URLSearchParams("List-Unsubscribe=One-Click")],
  ["multipart", multipartForm],
])("opening the link only asks, and a %s POST unsubscribes its own account", async (_encoding, body) => {
  await world.runUntil("03-02 00");
  const [{ headers, text, unsubscribeUrl }] = smtp.received;
  expect(headers).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
  expect(unsubscribeUrl).toMatch(/^https:\/\/tracker\.example\.com\/unsubscribe\/[\w-]{43}$/);
  expect(text).toContain(unsubscribeUrl);
  const link = unsubscribeUrl.replace(PUBLIC_URL, world.server.url);

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  await fetch(link, { method: "HEAD" });
  expect((await fetch(link.slice(0, -1), { method: "POST", body })).status).toBe(404);
  expect(await switchOf(world.owner)).toBe(true);

  const click = async () => (await fetch(link, { method: "POST", body, redirect: "error" })).status;
  expect([await click(), await click()]).toEqual([200, 200]);
  expect([await switchOf(world.owner), await switchOf(neighbour)]).toEqual([false, true]);
  await world.runUntil("03-05 00");
  expect(smtp.received).toHaveLength(1);
});

test("without a public address the mail still goes, with no link, and names the switch", async () => {
  world.server.services.settings.PUBLIC_URL = undefined;
  await world.runUntil("03-02 00");
  const [{ headers, text }] = smtp.received;
  expect(headers + text).not.toMatch(/List-Unsubscribe|http/);
  expect(text).toContain('turn off "Deadlines by e-mail"');
  expect(() => readSettings({ PUBLIC_URL: "http://tracker.example.com" }, false)).toThrow(/^PUBLIC_URL/);
});

test("a name stays one line of the body, whatever it holds", async () => {
  const name = "Citroën\r\nBcc: x@example.com\r\n.\r\n\u202e\u001b<b>=41";
  await world.owner.seed([assetOps({ name, registrationExpiry: "2031-03-04" })]);
  await world.runUntil("03-02 00");
  const [{ headers, text }] = smtp.received;
  expect(headers).toContain("Content-Type: text/plain");
  expect(headers).not.toMatch(/Bcc:|Citro/);
  expect(text).toContain("\n- Citroën Bcc: x@example.com . <b>=41: Registration expires on 4 March 2031\n");
});

test("an address that is refused for good gets one try for each mail", async () => {
  let tries = 0;
  smtp.refusalOf = async () => (tries++, "550 5.1.1 No such user");
  await world.runUntil("03-08 00");
  expect([tries, world.faults]).toEqual([2, []]);
});

test.each(["451 4.2.0 Greylisted", "554 5.7.1 Relay access denied"])(
  "after %s the mail is tried again, and others' mail goes meanwhile",
  async (refusal) => {
    await neighbour.seed([assetOps({ insuranceExpiry: "2031-03-04" })]);
    smtp.refusalOf = async (address) => (address === world.owner.email ? refusal : undefined);
    await world.runUntil("03-01 10");
    smtp.refusalOf = async () => undefined;
    await world.runUntil("03-02 00");
    expect(smtp.received.map(({ to }) => to)).toEqual([neighbour.email, world.owner.email]);
    expect(world.faults).toHaveLength(2);
  },
);

test("stopping waits for the mail under way, so a restart does not send it again", async () => {
  world.server.pass(9 * 3_600_000);
  const stop = startMailingDeadlines(world.server.services, (error) => world.faults.push(error));
  await new Promise((stopped) => (smtp.refusalOf = async () => stopped(stop())));
  expect(smtp.received).toHaveLength(1);
  await world.runUntil("03-02 12");
  expect([smtp.received.length, world.faults]).toEqual([1, []]);
});
