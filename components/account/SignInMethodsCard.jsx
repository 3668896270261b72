import { formatPhoneNumber } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { selectSignInDetails } from "../../store/account/accountSelectors";
import { Banner } from "../ui/Banner";
import { CardHeader } from "../ui/CardHeader";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { useToast } from "../ui/ToastProvider";
import { ACCOUNT_MESSAGES } from "./accountMessages";

export function SignInMethodsCard() {
	const navigation = useNavigation();
	const { email, isEmailVerified, verifiedPhone } = useSelector(selectSignInDetails);
	const needsVerification = Boolean(email) && !isEmailVerified;
	const emailStatus = isEmailVerified ? "Verified e-mail" : "Unverified e-mail";

	return (
		<RowCard
			header={
				<View style={styles.header}>
					<CardHeader title="How you sign in" />
					{needsVerification ? <VerificationBanner /> : null}
				</View>
			}
		>
			<ListRow
				leading={<MethodIcon icon="email" isVerified={Boolean(email) && isEmailVerified} />}
				title={email ? emailStatus : "Add an e-mail address"}
				subtitle={email ?? "A second way in, if you lose your phone"}
				onPress={() => navigation.navigate(email ? "ChangeEmail" : "AddEmail")}
			/>
			<ListRow
				leading={<MethodIcon icon="message" isVerified={Boolean(verifiedPhone)} />}
				title={verifiedPhone ? "Verified phone" : "Verify your phone"}
				subtitle={
					verifiedPhone ? formatPhoneNumber(verifiedPhone) : "To sign in with a texted code"
				}
				onPress={() => navigation.navigate("VerifyPhone")}
			/>
		</RowCard>
	);
}

function MethodIcon({ icon, isVerified }) {
	if (isVerified) return <IconTile icon={`${icon}-check-outline`} tone="good" />;
	return <IconTile icon={`${icon}-outline`} />;
}

function VerificationBanner() {
	const { auth } = useServices();
	const showToast = useToast();
	const { run, isRunning, errorMessage } = useAction(async () => {
		await auth.sendVerificationLink();
		showToast("Link sent. Check your e-mail.");
	}, ACCOUNT_MESSAGES);

	return (
		<Banner
			tone={errorMessage ? "poor" : "caution"}
			message={errorMessage ?? "Open the link we sent to verify your address."}
			actionLabel={isRunning ? "Sending…" : "Resend"}
			onAction={run}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: spacing.md, marginBottom: spacing.xs },
});
