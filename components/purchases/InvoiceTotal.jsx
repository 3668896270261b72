import { StyleSheet } from "react-native";
import { colors } from "../../constants/tokens";
import { formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";

/** The total of `invoice`, struck through when it is void. Other props reach the text. */
export function InvoiceTotal({ invoice, variant = "heading", style, ...textProps }) {
	return (
		<AppText
			variant={variant}
			style={[invoice.status === "void" && styles.voided, style]}
			{...textProps}
		>
			{formatMoney(invoice.total)}
		</AppText>
	);
}

const styles = StyleSheet.create({
	voided: { color: colors.textSecondary, textDecorationLine: "line-through" },
});
