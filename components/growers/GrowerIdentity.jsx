import { formatPhoneNumber } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { spacing, tones } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

const VERIFICATION_STATES = {
	verified: { label: "Verified", icon: "check-decagram", tone: "good" },
	unverified: { label: "Not verified", icon: "alert", tone: "caution" },
	unchecked: { label: "Not checked", icon: "help-circle-outline", tone: "unknown" },
};

function getVerificationState(isVerified) {
	if (isVerified === undefined) return VERIFICATION_STATES.unchecked;
	return isVerified ? VERIFICATION_STATES.verified : VERIFICATION_STATES.unverified;
}

/**
 * Shows who an account belongs to, since anyone can sign up under any business name. `grower` is a
 * contact from useGrowerContacts or, until that loads, a profile.
 */
export function GrowerIdentity({ grower, showsBusinessName = true }) {
	return (
		<View style={styles.identity}>
			{showsBusinessName ? <AppText variant="heading">{grower.businessName}</AppText> : null}
			<AppText variant="secondary">{grower.name}</AppText>
			{grower.email ? (
				<ContactLine text={grower.email} isVerified={grower.isEmailVerified} />
			) : (
				<AppText variant="secondary">No e-mail address</AppText>
			)}
			<ContactLine text={formatPhoneNumber(grower.phone)} isVerified={grower.isPhoneVerified} />
		</View>
	);
}

function ContactLine({ text, isVerified }) {
	const { label, icon, tone } = getVerificationState(isVerified);
	return (
		<View aria-label={`${text}, ${label}`} style={styles.line}>
			<AppText variant="secondary" style={styles.contactText}>
				{text}
			</AppText>
			<View style={styles.state}>
				<Icon name={icon} size={14} color={tones[tone].text} />
				<AppText variant="label" color={tones[tone].text}>
					{label}
				</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	identity: { flex: 1, gap: 2 },
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
	contactText: { flexShrink: 1 },
	state: { flexDirection: "row", alignItems: "center", gap: 3 },
});
