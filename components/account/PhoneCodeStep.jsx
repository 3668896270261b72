import { formatPhoneNumber, PHONE_CODE_LIFETIME_MINUTES, phoneCodeSchema } from "@levee/domain";
import { useRef } from "react";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useServices } from "../../hooks/useServices";
import { ErrorBanner } from "../ui/ErrorBanner";
import { FormCard } from "../ui/FormCard";
import { findCodeError } from "./accountMessages";
import { AuthPage } from "./AuthPage";
import { CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";
import { SubmitButton } from "./SubmitButton";
import { useAccountForm } from "./useAccountForm";

/** Takes the code sent to `phone`. `resend` is `{ run, isRunning, errorMessage }`. */
export function PhoneCodeStep({ phone, resendAt, resend, onVerified, onBack }) {
	const { callFunction } = useServices();
	const verificationRef = useRef(null);
	useBackHandler(onBack, true);

	const form = useAccountForm({
		schema: phoneCodeSchema,
		defaultValues: { phone, code: "" },
		findInputError: findCodeError,
		async onSubmit(values) {
			// A code works once, so a retry of the step after it reuses the result.
			verificationRef.current ??= await callFunction("verifyPhoneCode", values);
			await onVerified({ phone, ...verificationRef.current });
		},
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
				<ErrorBanner message={resend.errorMessage} />
				<ResendButton resendAt={resendAt} isBusy={resend.isRunning} onPress={resend.run} />
			</FormCard>
		</AuthPage>
	);
}
