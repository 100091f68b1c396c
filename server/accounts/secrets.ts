import { createHash, randomBytes } from "node:crypto";

export const newToken = (): string => randomBytes(32).toString("base64url");

/** Tokens and codes are stored only as this. */
export const digest = (secret: string): string => createHash("sha256").update(secret).digest("base64url");
