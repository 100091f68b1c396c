// Every failure leaves as {code, message}.
import { problemOf } from "@restoration/core/records/problem";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import type * as z from "zod";
import { problemText } from "./problemText";

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

// From the file system, SQLite and PostgreSQL.
const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DATABASE_DOWN =
  /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|SQLITE_(BUSY|IOERR)\w*|57P0\d|08\d\d\d|53300)$/;

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(({ instancePath, keyword, params }) => {
      const problem = problemOf({ ...params, code: keyword } as z.core.$ZodIssue);
      return problemText({ field: instancePath.slice(1) || "The request", ...problem });
    });
    return new ApiError(400, "invalid", faults.slice(0, 5).join(" "));
  }
  const { code = "", statusCode = 500, message } = error;
  if (statusCode === 413)
    return new ApiError(413, "too_large", "The request is larger than the server accepts.");
  if (statusCode < 500) return new ApiError(statusCode, "bad_request", message);
  if (DISK_FULL.test(code)) return new ApiError(507, "disk_full", "The server's disk is full.", error);
  if (DATABASE_DOWN.test(code) || /^Connection terminated/.test(message)) {
    return new ApiError(503, "database_unavailable", "The server cannot reach its database.", error);
  }
  return new ApiError(500, "server_error", "Something went wrong on the server.", error);
}

/** Only the stack is logged: a database error's other properties can quote the row. */
export const logFault = (log: FastifyBaseLogger, cause: unknown, code = "server_error"): void =>
  log.error({ code }, cause instanceof Error ? cause.stack : undefined);

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, cause } = asApiError(error);
  if (status >= 500) logFault(request.log, cause, code);
  void reply.status(status).send({ code, message });
}
