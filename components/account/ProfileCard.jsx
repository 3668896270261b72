import { formatPhoneNumber } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { GradientCard } from "../ui/GradientCard";
import { Icon } from "../ui/Icon";

const AVATAR_SIZE = 56;

function getInitials(name) {
	const [firstWord, ...otherWords] = name.split(/\s+/);
	return [firstWord, ...otherWords.slice(-1)].map(([letter]) => letter.toUpperCase()).join("");
}

/** The contact details that the supplier sees. */
export function ProfileCard({ profile, onEdit }) {
	return (
		<GradientCard style={styles.card}>
			<View style={styles.identity}>
				<View aria-hidden style={styles.avatar}>
					<AppText variant="stat" color={colors.navy}>
						{getInitials(profile.name)}
					</AppText>
				</View>
				<View style={styles.names}>
					<AppText variant="stat" color={colors.onDark}>
						{profile.name}
					</AppText>
					<AppText color={colors.onDarkSecondary}>{profile.businessName}</AppText>
					{profile.role === "staff" ? (
						<Badge label="Staff" tone="accent" style={styles.role} />
					) : null}
				</View>
			</View>
			<View style={styles.contact}>
				<Icon name="phone-outline" size={18} color={colors.accent} />
				<AppText variant="strong" color={colors.onDark} style={styles.phone}>
					{formatPhoneNumber(profile.phone)}
				</AppText>
				<Button
					label="Edit"
					aria-label="Edit contact details"
					variant="onDark"
					isCompact
					onPress={onEdit}
				/>
			</View>
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.md },
	identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	avatar: {
		width: AVATAR_SIZE,
		height: AVATAR_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.round,
		backgroundColor: colors.accent,
	},
	names: { flex: 1, gap: 2 },
	role: { alignSelf: "flex-start", marginTop: spacing.xs },
	contact: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingTop: spacing.md,
		borderTopWidth: 1,
		borderColor: colors.onDarkHairline,
	},
	phone: { flex: 1 },
});
