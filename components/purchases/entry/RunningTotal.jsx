import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../constants/tokens";
import { formatCount, formatMoney } from "../../../utils/numberFormat";
import { AppText } from "../../ui/AppText";
import { calculateRunningTotal } from "./invoiceForm";

export function RunningTotal({ control }) {
	const lines = useWatch({ control, name: "lines" });
	const totalText = formatMoney(calculateRunningTotal(lines));
	return (
		<View accessible aria-label={`Running total: ${totalText}`} style={styles.row}>
			<AppText variant="strong">{`Total · ${formatCount(lines.length, "line")}`}</AppText>
			<AppText variant="stat">{totalText}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal: spacing.xs,
	},
});
