import { useRef, useState } from "react";
import { useServices } from "../../hooks/useServices";

// These refusals start the resend delay although no text was delivered.
const FAILED_SEND_REASONS = ["smsFailed", "undeliverableNumber"];

/** Requests phone codes. `sentCode` is `{ phone, resendAt }` of the latest one, or null. */
export function usePhoneCodeRequest() {
	const { callFunction, getNowMs } = useServices();
	const [sentCode, setSentCode] = useState(null);
	const failedPhoneRef = useRef(null);

	async function sendCode(phone) {
		try {
			const { resendAfterMs } = await callFunction("requestPhoneCode", { phone });
			failedPhoneRef.current = null;
			setSentCode({ phone, resendAt: getNowMs() + resendAfterMs });
		} catch (error) {
			if (FAILED_SEND_REASONS.includes(error.reason)) failedPhoneRef.current = phone;
			throw error;
		}
	}

	/**
	 * Like sendCode, but accepts a code that was sent within the resend delay: its response was lost,
	 * or the user left the code step and came back.
	 */
	async function ensureCodeSent(phone) {
		if (sentCode?.phone === phone && getNowMs() < sentCode.resendAt) return;
		try {
			await sendCode(phone);
		} catch (error) {
			if (error.reason !== "resendTooSoon" || phone === failedPhoneRef.current) throw error;
			setSentCode({ phone, resendAt: getNowMs() + error.details.retryAfterMs });
		}
	}

	return { sentCode, sendCode, ensureCodeSent };
}
