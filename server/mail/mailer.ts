// Mail goes through SMTP or, in local mode without it, to the terminal.
import { createTransport } from "nodemailer";
import { ApiError } from "../http/errors";
import { OperatorError, type Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Fails as `send` would, without sending anything. */
  check(): Promise<void>;
}

const terminalMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
  check: async () => undefined,
};

function unavailable(cause: unknown): never {
  throw new ApiError(
    503,
    "mail_unavailable",
    "The server cannot send mail just now. Try again shortly.",
    cause,
  );
}

export function createMailer({ SMTP_URL, MAIL_FROM, local }: Settings): Mailer {
  if (!SMTP_URL) {
    if (local) return terminalMailer;
    throw new OperatorError(
      "SMTP_URL: is required, to send verification codes. To try the server out, use --local.",
    );
  }
  const { username, hostname } = new URL(SMTP_URL);
  const login = decodeURIComponent(username);
  const from = MAIL_FROM ?? (login.includes("@") ? login : `no-reply@${hostname}`);
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 15_000,
  });
  return {
    send: async (mail) => void (await transport.sendMail({ from, ...mail }).catch(unavailable)),
    check: async () => void (await transport.verify().catch(unavailable)),
  };
}
