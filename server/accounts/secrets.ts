import { createHash } from "node:crypto";

/** Tokens and codes are stored only as this. */
export const digest = (secret: string): string => createHash("sha256").update(secret).digest("base64url");
