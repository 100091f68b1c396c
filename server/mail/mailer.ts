// Mail goes through SMTP or, in local mode without it, to the terminal.
import { createTransport } from "nodemailer";
import { ApiError } from "../http/errors";
import { OperatorError, type Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** A POST to it must unsubscribe, with no further step. */
  unsubscribeUrl?: string;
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

// Some mail servers wait for the recipient before they refuse our login, our sender or relaying.
const BLAMES_THIS_SERVER = /^530|^\d+[ -]5\.(7\.\d+|1\.[78])\b/;

function notSent(cause: { command?: string; response?: string }): never {
  const { command, response = "" } = cause;
  if (command !== "RCPT TO" || !response.startsWith("5") || BLAMES_THIS_SERVER.test(response))
    unavailable(cause);
  throw new ApiError(
    400,
    "address_refused",
    "The mail server refused that address. Check its spelling, or use another.",
  );
}

/** The refusal is for good, so trying again would not help. */
export const isAddressRefused = (error: unknown): boolean =>
  error instanceof ApiError && error.code === "address_refused";

const headersFor = (unsubscribeUrl?: string) => ({
  "Auto-Submitted": "auto-generated",
  ...(unsubscribeUrl && {
    // Prepared, so that it is not folded: some mail programs miss the address on a second line.
    "List-Unsubscribe": { prepared: true, value: `<${unsubscribeUrl}>` },
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
  }),
});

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
    send: async ({ unsubscribeUrl, ...mail }) =>
      void (await transport.sendMail({ from, ...mail, headers: headersFor(unsubscribeUrl) }).catch(notSent)),
    check: async () => void (await transport.verify().catch(unavailable)),
  };
}
