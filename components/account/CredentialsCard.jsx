import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { FormCard } from "../ui/FormCard";
import { TextButton } from "../ui/TextButton";
import { EmailField, PasswordField } from "./AccountFields";

/** The e-mail address and password of an existing account, with the way to reset the password. */
export function CredentialsCard({ form }) {
	const navigation = useNavigation();
	return (
		<FormCard>
			<EmailField form={form} nextName="password" />
			<PasswordField form={form} />
			<TextButton
				label="Forgot password?"
				onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
				style={styles.reset}
			/>
		</FormCard>
	);
}

const styles = StyleSheet.create({
	reset: { alignSelf: "flex-end", marginVertical: -spacing.md },
});
