import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/tokens";
import { BareTextInput } from "./BareTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export function SearchBar({ label, value, onChange }) {
	return (
		<View style={styles.bar}>
			<Icon name="magnify" color={colors.textSecondary} />
			<BareTextInput
				aria-label={label}
				placeholder={label}
				value={value}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				onChangeText={onChange}
			/>
			{value ? (
				<IconButton
					icon="close-circle"
					label="Clear search"
					variant="plain"
					onPress={() => onChange("")}
				/>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		minHeight: sizes.input,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingLeft: 14,
		paddingRight: spacing.xs,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
});
