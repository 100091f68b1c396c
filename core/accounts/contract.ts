// The account calls. Forms and the server check input with the same schemas.
import * as z from "zod";
import { subscription } from "../plans/plan";
import { failsAs } from "../records/problem";

export const RESEND_WAIT_SECONDS = 30;

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const newPassword = z.string().min(8).max(256);
const givenPassword = z
  .string()
  .max(256)
  .refine((text) => text !== "", failsAs("required"));
const code = z
  .string()
  .transform((text) => text.replace(/\s/g, ""))
  .refine((text) => /^\d{6}$/.test(text), failsAs("bad_code"));

export const signUpRequest = z.object({ email, password: newPassword });
export const signInRequest = z.object({ email, password: givenPassword });
export const verifyRequest = z.object({ code });
export const forgotRequest = z.object({ email });
export const resetRequest = z.object({ email, code, password: newPassword });
export const changePasswordRequest = z.object({ password: givenPassword, newPassword });
export const changeEmailRequest = z.object({ email, password: givenPassword });
export const confirmEmailRequest = z.object({ email, code });
export const deleteAccountRequest = z.object({ password: givenPassword });
export const accountStatusRequest = z.object({ id: z.uuid() });
export type Credentials = z.output<typeof signInRequest>;
export type ResetRequest = z.output<typeof resetRequest>;
export type ChangePasswordRequest = z.output<typeof changePasswordRequest>;
export type ChangeEmailRequest = z.output<typeof changeEmailRequest>;
export type ConfirmEmailRequest = z.output<typeof confirmEmailRequest>;

/** An account that neither exists nor was deleted was lost in a rollback. */
export interface AccountStatus {
  exists: boolean;
  isDeleted: boolean;
}

export const tokenReply = z.object({ token: z.string() });
export const account = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  subscription,
});
export type Account = z.infer<typeof account>;
