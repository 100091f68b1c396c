// The server's API. A failure is always an ApiFailure.
import type {
  Account,
  AccountStatus,
  ChangeEmailRequest,
  ChangePasswordRequest,
  ConfirmEmailRequest,
  Credentials,
  ResetRequest,
} from "@restoration/core/accounts/contract";
import type { ComplaintsReply, Vehicle } from "@restoration/core/complaints/contract";
import type { Receipt } from "@restoration/core/plans/entitlement";
import type { Subscription } from "@restoration/core/plans/plan";
import {
  syncMediaType,
  type PullReply,
  type PullRequest,
  type PurgeRequest,
  type PushReply,
  type PushRequest,
  type ResendReply,
  type ResendRequest,
} from "@restoration/core/sync/contract";
import { create, type AxiosError, type AxiosInstance, type AxiosRequestConfig } from "axios";
import type { FileSize, UploadPart } from "../files/localFiles";

export class ApiFailure extends Error {
  constructor(
    /** The server's code, or "unreachable". */
    readonly code: string,
    /** Zero when no answer came. */
    readonly status: number,
    message = code,
  ) {
    super(message);
  }

  /** Trying again later may work. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export interface ApiOptions {
  baseUrl: string;
  token: () => string | null;
  onSignedOut: () => void;
  /** Sent with each pull, so that the server mails deadlines at the right hour. */
  timeZone?: () => string | null;
  /** Told the account's address after each pull. */
  onEmail?: (email: string) => void;
}

const TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 300_000;
// 32 kbit/s.
const SLOWEST_BYTES_PER_MS = 4;

/** For a reply with no code of the server's, as from a proxy in front of it. */
function codeForBare(status: number): string {
  if (status === 413) return "too_large";
  return status >= 500 ? "server_down" : "unreachable";
}

export function createApi({ baseUrl, token, onSignedOut, timeZone, onEmail }: ApiOptions) {
  let http: AxiosInstance | undefined;

  async function call<Reply>(config: AxiosRequestConfig, retries = 0): Promise<Reply> {
    // Not made sooner, since that would run all of axios before the first screen.
    http ??= create({ baseURL: `${baseUrl}/api`, timeout: TIMEOUT_MS });
    const sentWith = token();
    const headers = { ...config.headers, ...(sentWith && { Authorization: `Bearer ${sentWith}` }) };
    try {
      const { data } = await http.request<Reply>({ ...config, headers });
      // A hotel's or marina's Wi-Fi answers any request with its own page.
      if (typeof data === "string") throw new Error("The reply is not the server's.");
      return data;
    } catch (error) {
      const { response } = error as AxiosError<{ code?: string; message?: string } | null>;
      const failure = new ApiFailure(
        response?.data?.code ?? codeForBare(response?.status ?? 0),
        response?.status ?? 0,
        response?.data?.message,
      );
      if (failure.status === 401 && failure.code !== "wrong_password" && sentWith === token()) onSignedOut();
      if (failure.isTransient && retries > 0) return call(config, retries - 1);
      throw failure;
    }
  }
  const post = <Reply = unknown>(url: string, data: unknown = {}): Promise<Reply> =>
    call({ method: "post", url, data });

  /** A request has time to go up over a slow link, and its reply may take as long as it keeps arriving. */
  async function sync<Reply>(url: string, request: unknown): Promise<Reply> {
    const data = JSON.stringify(request);
    const ended = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const giveUpIn = (delayMs: number): void => {
      clearTimeout(timer);
      // A last progress event may follow the reply.
      if (!ended.signal.aborted) timer = setTimeout(() => ended.abort(), delayMs);
    };
    giveUpIn(TIMEOUT_MS + new TextEncoder().encode(data).length / SLOWEST_BYTES_PER_MS);
    try {
      return await call<Reply>({
        method: "post",
        url,
        data,
        headers: { "Content-Type": syncMediaType() },
        timeout: 0,
        signal: ended.signal,
        onDownloadProgress: () => giveUpIn(TIMEOUT_MS),
      });
    } catch (failure) {
      // A server from before formats had numbers says only that it does not know the media type.
      throw (failure as ApiFailure).status === 415 ? new ApiFailure("server_outdated", 415) : failure;
    } finally {
      ended.abort();
      clearTimeout(timer);
    }
  }

  async function pull(request: PullRequest): Promise<PullReply> {
    const sentWith = token();
    const reply = await sync<PullReply>("/sync/pull", { ...request, timeZone: timeZone?.() });
    if (sentWith === token()) onEmail?.(reply.email);
    return reply;
  }

  return {
    signUp: (credentials: Credentials) => post<{ token: string }>("/auth/sign-up", credentials),
    signIn: (credentials: Credentials) => post<{ token: string }>("/auth/sign-in", credentials),
    verify: (code: string) => post("/auth/verify", { code }),
    resend: () => post("/auth/resend"),
    forgot: (email: string) => post("/auth/forgot", { email }),
    reset: (request: ResetRequest) => post<{ token: string }>("/auth/reset", request),
    signOut: () => call({ method: "post", url: "/auth/sign-out", data: {}, timeout: 3000 }),
    me: () => call<Account>({ url: "/me" }, 1),
    push: (request: PushRequest) => sync<PushReply>("/sync/push", request),
    pull,
    resendRecords: (request: ResendRequest) => sync<ResendReply>("/sync/resend", request),
    purge: (request: PurgeRequest) => sync("/sync/purge", request),
    invite: (projectId: string, email: string) => post(`/projects/${projectId}/invite`, { email }),
    leaveProject: (projectId: string) => post(`/projects/${projectId}/leave`),
    removeMember: (memberId: string) => post(`/members/${memberId}/remove`),
    changePassword: (request: ChangePasswordRequest) => post("/account/password", request),
    changeEmail: (request: ChangeEmailRequest) => post("/account/email", request),
    confirmEmail: (request: ConfirmEmailRequest) => post("/account/email/confirm", request),
    deleteAccount: (password: string) => post("/account/delete", { password }),
    accountStatus: (id: string) => post<AccountStatus>("/account/status", { id }),
    complaints: (vehicle: Vehicle) => post<ComplaintsReply>("/complaints", vehicle),
    recordPurchase: (receipt: Receipt) => post<Subscription>("/subscription", receipt),
    upload: (id: string, part: UploadPart) => {
      const data = new FormData();
      data.append("file", part as Blob);
      const headers = { "Content-Type": "multipart/form-data" };
      return call<{ storageKey: string }>({
        method: "post",
        url: `/files/${id}`,
        data,
        headers,
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },
    download: async (storageKey: string, size: FileSize) => {
      const config = { url: `/files/${storageKey}`, params: { size }, timeout: TRANSFER_TIMEOUT_MS };
      return new Uint8Array(await call<ArrayBuffer>({ ...config, responseType: "arraybuffer" }));
    },
  };
}

export type Api = ReturnType<typeof createApi>;
