import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { OptionSheet } from "../ui/OptionSheet";
import { Touchable } from "../ui/Touchable";

const ALL_YEARS = { value: null, label: "All years" };

/** Chooses one of `years`, or null for all of them. */
export const YearFilter = memo(function YearFilter({ years, value, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const label = value ?? ALL_YEARS.label;
	return (
		<>
			<Touchable
				aria-label={`Year: ${label}`}
				onPress={() => setIsOpen(true)}
				style={styles.button}
			>
				<AppText variant="heading" color={colors.selected}>
					{label}
				</AppText>
				<Icon name="chevron-down" color={colors.selected} />
			</Touchable>
			{isOpen ? (
				<OptionSheet
					title="Year"
					options={[ALL_YEARS, ...years.map((year) => ({ value: year, label: year }))]}
					value={value}
					onSelect={onChange}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</>
	);
});

const styles = StyleSheet.create({
	button: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 2 },
});
