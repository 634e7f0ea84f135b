import { en } from "@/localization/en";
import type { Translate } from "@/localization/translator";
import { z } from "zod";

export type ErrorCode = keyof typeof en.errors;

const requestErrorSchema = z.object({
    status: z.union([z.number(), z.string()]),
    data: z.object({ code: z.string() }).optional().catch(undefined),
});

/** Classifies the error of a request. A code that this release does not know becomes "internal". */
export function getErrorCode(error: unknown): ErrorCode {
    const requestError = requestErrorSchema.safeParse(error).data;
    if (requestError?.status === "FETCH_ERROR") {
        return "network";
    }
    if (requestError?.status === "TIMEOUT_ERROR") {
        return "timeout";
    }
    const code = requestError?.data?.code;
    return code !== undefined && Object.hasOwn(en.errors, code)
        ? (code as ErrorCode)
        : "internal";
}

export function getErrorMessage(error: unknown, t: Translate): string {
    return t(`errors.${getErrorCode(error)}`);
}

export function isConnectionError(error: unknown): boolean {
    return ["network", "timeout"].includes(getErrorCode(error));
}

/** True when the server refused the request itself, so a queue must not send it again unchanged. */
export function isPermanentError(error: unknown): boolean {
    const status = requestErrorSchema.safeParse(error).data?.status;
    return (
        typeof status === "number" &&
        status >= 400 &&
        status < 500 &&
        ![401, 408, 429].includes(status)
    );
}
