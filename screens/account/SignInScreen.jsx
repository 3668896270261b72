import { emailCredentialsSchema } from "@levee/domain";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { findCredentialError } from "../../components/account/accountMessages";
import { BrandLockup } from "../../components/account/BrandLockup";
import { CredentialsCard } from "../../components/account/CredentialsCard";
import { NavyScreen } from "../../components/account/NavyScreen";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { TextButton } from "../../components/ui/TextButton";
import { colors, spacing } from "../../constants/tokens";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";

const SHORT_SCREEN_HEIGHT = 720;

export function SignInScreen({ navigation }) {
	const { auth } = useServices();
	const { openAccount } = useSession();
	const { top } = useSafeAreaInsets();
	const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
	const isKeyboardVisible = useIsKeyboardVisible();
	const form = useAccountForm({
		schema: emailCredentialsSchema,
		defaultValues: { email: "", password: "" },
		findInputError: findCredentialError,
		onSubmit: async ({ email, password }) =>
			openAccount(await auth.signInWithEmail(email, password)),
	});

	// The keyboard and the error banner each take height from the inputs.
	const isBrandVisible = !isKeyboardVisible && !(isShortScreen && form.errorMessage);
	const isBrandCompact = isShortScreen || Boolean(form.errorMessage);

	const alternatives = (
		<View style={styles.alternatives}>
			<Button
				label="Use a phone code"
				icon="message-text-outline"
				variant="onDark"
				onPress={() => navigation.navigate("PhoneSignIn")}
			/>
			<TextButton
				label="Create an account"
				color={colors.onDark}
				onPress={() => navigation.navigate("SignUp")}
			/>
		</View>
	);
	return (
		<NavyScreen
			footer={
				<>
					<SubmitButton form={form} label="Sign in" variant="accent" />
					{isKeyboardVisible ? null : alternatives}
				</>
			}
		>
			<ScrollPage style={{ marginTop: top }}>
				{isBrandVisible ? (
					<BrandLockup markSize={isBrandCompact ? 44 : 96}>
						{isBrandCompact ? null : (
							<AppText color={colors.onDarkSecondary} isCentered>
								Field weather, markets and records{"\n"}for rice growers
							</AppText>
						)}
					</BrandLockup>
				) : null}
				<CredentialsCard form={form} />
			</ScrollPage>
		</NavyScreen>
	);
}

const styles = StyleSheet.create({
	alternatives: { gap: spacing.xs },
});
