import { formatPhoneNumber, phoneNumberSchema } from "@levee/domain";
import { useState } from "react";
import { useServices } from "../../hooks/useServices";
import { FormCard } from "../ui/FormCard";
import { PhoneField } from "./AccountFields";
import { findPhoneError } from "./accountMessages";
import { AuthPage } from "./AuthPage";
import { PhoneCodeStep } from "./PhoneCodeStep";
import { SubmitButton } from "./SubmitButton";
import { useAccountForm } from "./useAccountForm";

/**
 * Proves a number in two steps, the number and then its code, and calls
 * `onVerified({ phone, customToken, phoneProof })`. `children` go under the first step's button.
 */
export function PhoneVerification({
	title,
	subtitle,
	initialPhone = "",
	onVerified,
	onBack,
	children,
}) {
	const { callFunction, getNowMs } = useServices();
	const [sentCode, setSentCode] = useState(null);
	const [isEnteringCode, setIsEnteringCode] = useState(false);

	const form = useAccountForm({
		schema: phoneNumberSchema,
		defaultValues: { phone: formatPhoneNumber(initialPhone) },
		findInputError: findPhoneError,
		async onSubmit({ phone }) {
			// Coming back to the same number during its countdown returns to the code already sent.
			if (sentCode?.phone !== phone || getNowMs() >= sentCode.resendAt) {
				const { resendAfterMs } = await callFunction("requestPhoneCode", { phone });
				setSentCode({ phone, resendAt: getNowMs() + resendAfterMs });
			}
			setIsEnteringCode(true);
		},
	});

	if (isEnteringCode) {
		const errorMessage = form.errorMessage ?? form.inputErrors.phone?.message;
		return (
			<PhoneCodeStep
				key={sentCode.resendAt}
				{...sentCode}
				resend={{ run: form.submit, isRunning: form.isRunning, errorMessage }}
				onVerified={onVerified}
				onBack={() => setIsEnteringCode(false)}
			/>
		);
	}
	return (
		<AuthPage
			title={title}
			subtitle={subtitle}
			onBack={onBack}
			footer={
				<>
					<SubmitButton form={form} label="Text me a code" variant="accent" />
					{children}
				</>
			}
		>
			<FormCard>
				<PhoneField form={form} hint="US mobile numbers only. Message rates may apply." />
			</FormCard>
		</AuthPage>
	);
}
