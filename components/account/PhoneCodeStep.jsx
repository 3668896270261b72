import {
	formatPhoneNumber,
	PHONE_CODE_LIFETIME_MINUTES,
	phoneCodeSchema,
	phoneNumberSchema,
} from "@levee/domain";
import { useRef } from "react";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useServices } from "../../hooks/useServices";
import { ErrorBanner } from "../ui/ErrorBanner";
import { FormCard } from "../ui/FormCard";
import { findCodeError, findPhoneError } from "./accountMessages";
import { AuthPage } from "./AuthPage";
import { CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";
import { SubmitButton } from "./SubmitButton";
import { useAccountForm } from "./useAccountForm";

/** Takes the code sent to `phone`. `onResend({ phone })` requests a new one. */
export function PhoneCodeStep({ phone, resendAt, onResend, onVerified, onBack }) {
	const { callFunction } = useServices();
	const verificationRef = useRef(null);
	useBackHandler(onBack);

	const form = useAccountForm({
		schema: phoneCodeSchema,
		defaultValues: { phone, code: "" },
		// A code that is being typed again is incomplete, which is not an error yet.
		reValidateMode: "onSubmit",
		findInputError: findCodeError,
		async onSubmit(values) {
			// A code works once, so a retry of the step after it reuses the result.
			verificationRef.current ??= await callFunction("verifyPhoneCode", values);
			await onVerified({ phone, ...verificationRef.current });
		},
	});
	const resendForm = useAccountForm({
		schema: phoneNumberSchema,
		defaultValues: { phone },
		findInputError: findPhoneError,
		onSubmit: onResend,
	});

	return (
		<AuthPage
			title="Enter your code"
			subtitle={`We texted it to ${formatPhoneNumber(phone)}.\nIt works for ${PHONE_CODE_LIFETIME_MINUTES} minutes.`}
			onBack={onBack}
			footer={<SubmitButton form={form} label="Verify" variant="accent" />}
		>
			<FormCard>
				<CodeField form={form} />
				<ErrorBanner message={resendForm.errorMessage ?? resendForm.inputErrors.phone?.message} />
				<ResendButton
					resendAt={resendAt}
					isBusy={resendForm.isRunning}
					onPress={resendForm.submit}
				/>
			</FormCard>
		</AuthPage>
	);
}
