// The server's settings, read from the environment and checked before anything starts.
import path from "node:path";
import * as z from "zod";
import { isLoopback, LOOPBACK_RANGES } from "./http/ipAddress";

const urlWith = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be a URL such as ${example}` });

const withoutLastSlash = (url: string): string => url.replace(/\/+$/, "");

const serviceAt = (usual: string) =>
  urlWith(/^https?$/, usual)
    .transform(withoutLastSlash)
    .default(usual);

export const BYTES_PER_GB = 1024 ** 3;
const gigabytes = z.coerce.number({ error: "must be a number of gigabytes" }).min(0);

const environment = z.object({
  PORT: z.coerce.number({ error: "must be a port number" }).int().min(0).max(65_535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .default("data")
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: urlWith(/^postgres(ql)?$/, "postgres://user:password@host/database").optional(),
  SMTP_URL: urlWith(/^smtps?$/, "smtps://user:password@mail.example.com").optional(),
  MAIL_FROM: z.string().includes("@", { error: "must be an e-mail address" }).optional(),
  PUBLIC_URL: urlWith(/^https$/, "https://tracker.example.com")
    .transform((url) => new URL(url))
    .transform(({ origin, pathname }) => withoutLastSlash(origin + pathname))
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or CIDR ranges")),
    )
    .optional(),
  FREE_STORAGE_GB: gigabytes.default(5),
  PAID_STORAGE_GB: gigabytes.default(100),
  DISK_RESERVE_GB: gigabytes.optional(),
  APP_ID: z
    .string()
    .regex(/^[\w.-]+$/, "must be the app's bundle identifier")
    .default("app.restorationtracker"),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_API_URL: serviceAt("https://api.storekit.apple.com"),
  APPLE_SANDBOX_URL: serviceAt("https://api.storekit-sandbox.apple.com"),
  GOOGLE_KEY_FILE: z.string().optional(),
  GOOGLE_API_URL: serviceAt("https://androidpublisher.googleapis.com"),
  COMPLAINTS_URL: serviceAt("https://api.nhtsa.gov"),
  PRIVACY_URL: urlWith(/^https$/, "https://example.com/privacy").optional(),
  TERMS_URL: urlWith(/^https$/, "https://example.com/terms").optional(),
});

export type Settings = z.output<typeof environment> & {
  /** Local mode prints mail in the terminal and takes simulated purchases. */
  local: boolean;
};

/** A fault that the operator can mend, shown without a stack trace. */
export class OperatorError extends Error {}

export function readSettings(env: NodeJS.ProcessEnv, local: boolean): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const { data, error } = environment.safeParse(given);
  if (error)
    throw new OperatorError(
      error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("\n"),
    );
  // Others can reach a server on loopback only through a proxy on the same machine.
  const TRUST_PROXY = data.TRUST_PROXY ?? (isLoopback(data.HOST) ? LOOPBACK_RANGES : undefined);
  return { ...data, TRUST_PROXY, local };
}
