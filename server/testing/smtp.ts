// A real mail server on loopback.
import { SMTPServer } from "smtp-server";
import { codeIn } from "./codeIn";

const fromQuotedPrintable = (body) =>
  decodeURIComponent(body.replaceAll("=\r\n", "").replaceAll("%", "%25").replaceAll("=", "%"));

function parseMail(source, { envelope }) {
  const [, headers, body] = /^(.*?)\r\n\r\n(.*)$/s.exec(source);
  const text = headers.includes("quoted-printable") ? fromQuotedPrintable(body) : body;
  const unsubscribeUrl = /^List-Unsubscribe: <(.*)>/m.exec(headers)?.[1];
  return { to: envelope.rcptTo[0].address, headers, unsubscribeUrl, text: text.replaceAll("\r\n", "\n") };
}

/** `refusalOf` may be replaced, to answer a recipient with a line such as "550 No such user". */
export async function startSmtp(port = 0, received = []) {
  const standIn = { received, refusalOf: async () => undefined };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onRcptTo({ address }, _session, done) {
      const refusal = await standIn.refusalOf(address);
      done(refusal && Object.assign(new Error(refusal.slice(4)), { responseCode: parseInt(refusal) }));
    },
    async onData(stream, session, done) {
      received.push(parseMail((await stream.toArray()).join(""), session));
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on("error", () => undefined);
  await new Promise((ready) => smtp.listen(port, "127.0.0.1", ready));
  const listening = smtp.server.address().port;
  return Object.assign(standIn, {
    port: listening,
    url: `smtp://127.0.0.1:${listening}`,
    codeFor: (email) => codeIn(received.findLast(({ to }) => to === email).text),
    stop: () => new Promise((closed) => smtp.close(closed)),
  });
}
