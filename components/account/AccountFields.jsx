import { MIN_PASSWORD_LENGTH } from "@levee/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { getFocusNextProps } from "../../utils/inputProps";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";

// Each input takes a `form` from useAccountForm. Its return key moves to the input `nextName`, or
// submits the form without one.

function AccountField({ form, nextName, ...fieldProps }) {
	const returnKeyProps = nextName
		? getFocusNextProps(form, nextName)
		: { onSubmitEditing: form.submit };
	return (
		<TextField control={form.control} autoCorrect={false} {...returnKeyProps} {...fieldProps} />
	);
}

export function EmailField(fieldProps) {
	return (
		<AccountField
			name="email"
			label="E-mail address"
			inputMode="email"
			autoCapitalize="none"
			autoComplete="email"
			textContentType="username"
			{...fieldProps}
		/>
	);
}

export function PasswordField({ isNew = false, ...fieldProps }) {
	const [isVisible, setIsVisible] = useState(false);
	return (
		<AccountField
			name="password"
			label="Password"
			hint={isNew ? `${MIN_PASSWORD_LENGTH} characters or more.` : undefined}
			secureTextEntry={!isVisible}
			autoCapitalize="none"
			autoComplete={isNew ? "new-password" : "current-password"}
			{...fieldProps}
		>
			<IconButton
				icon={isVisible ? "eye-off-outline" : "eye-outline"}
				label={isVisible ? "Hide password" : "Show password"}
				variant="plain"
				onPress={() => setIsVisible(!isVisible)}
				style={styles.visibilityButton}
			/>
		</AccountField>
	);
}

export function PhoneField(fieldProps) {
	return (
		<AccountField
			name="phone"
			label="Phone number"
			inputMode="tel"
			autoComplete="tel"
			{...fieldProps}
		/>
	);
}

export function NameFields({ form, nextName }) {
	return (
		<>
			<AccountField
				form={form}
				name="name"
				label="Your name"
				autoCapitalize="words"
				autoComplete="name"
				nextName="businessName"
			/>
			<AccountField
				form={form}
				name="businessName"
				label="Farm business name"
				autoCapitalize="words"
				textContentType="organizationName"
				nextName={nextName}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	visibilityButton: { marginRight: -spacing.md },
});
