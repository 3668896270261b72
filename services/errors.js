/**
 * A failure of a service, with a `code` that has no SDK prefix. `reason` and `details` come from
 * a Cloud Function's refusal.
 */
export class ServiceError extends Error {
	constructor(code, message, details = {}) {
		super(message);
		this.name = "ServiceError";
		this.code = code;
		this.reason = details.reason ?? null;
		this.details = details;
	}
}

// The SDKs report a request that got no response under each of these codes.
const UNREACHABLE_CODES = ["internal", "unknown", "unavailable", "network-request-failed"];

function convertSdkError(error) {
	if (error instanceof ServiceError) return error;
	const code = String(error.code ?? "unknown").replace(/^\w+\//, "");
	const isUnreachable = UNREACHABLE_CODES.includes(code) && !error.details?.reason;
	return new ServiceError(isUnreachable ? "unreachable" : code, error.message, error.details ?? {});
}

export const REQUEST_TIMEOUT_MS = 20_000;

/** Runs `request`, and rejects with a ServiceError when it fails or exceeds `timeoutMs`. */
export async function runRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
	let timer;
	const timeout = new Promise((resolve, reject) => {
		const error = new ServiceError("timeout", `request exceeded timeoutMs=${timeoutMs}`);
		timer = setTimeout(() => reject(error), timeoutMs);
	});
	try {
		return await Promise.race([request(), timeout]);
	} catch (error) {
		throw convertSdkError(error);
	} finally {
		clearTimeout(timer);
	}
}
