import { memo } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SIGNED_NUMBER_KEYBOARD } from "../../../constants/keyboards";
import { sizes, spacing } from "../../../constants/tokens";
import { getFocusNextProps } from "../../../utils/inputProps";
import { formatMoney } from "../../../utils/numberFormat";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { EqualRow } from "../../ui/EqualRow";
import { IconButton } from "../../ui/IconButton";
import { InputFrame } from "../../ui/InputFrame";
import { TextField } from "../../ui/TextField";
import { calculateRunningTotal } from "./invoiceForm";

/** The inputs of `lines[index]`. `control` and `setFocus` come from the invoice's useForm. */
export const InvoiceLineFields = memo(function InvoiceLineFields({
	control,
	setFocus,
	index,
	onRemove,
}) {
	const line = useWatch({ control, name: `lines.${index}` });
	const lineNumber = index + 1;
	const amount = calculateRunningTotal([line]);

	function getFieldProps(key, label, nextKey) {
		const fieldProps = {
			control,
			label,
			name: `lines.${index}.${key}`,
			"aria-label": `${label}, line ${lineNumber}`,
		};
		if (!nextKey) return fieldProps;
		return { ...fieldProps, ...getFocusNextProps({ setFocus }, `lines.${index}.${nextKey}`) };
	}

	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<AppText variant="heading" role="heading">{`Line ${lineNumber}`}</AppText>
				{line?.productId ? <Badge tone="brand" label="Catalog" /> : null}
				{amount < 0 ? <Badge tone="caution" label="Return" /> : null}
				<IconButton
					icon="trash-can-outline"
					label={`Remove line ${lineNumber}`}
					variant="plain"
					onPress={() => onRemove(index)}
					style={styles.remove}
				/>
			</View>
			<TextField {...getFieldProps("description", "Description", "qty")} />
			<EqualRow>
				<TextField
					{...getFieldProps("qty", "Quantity", line?.unit ? "unitPrice" : "unit")}
					keyboardType={SIGNED_NUMBER_KEYBOARD}
				/>
				<TextField
					{...getFieldProps("unit", "Unit", "unitPrice")}
					autoCapitalize="none"
					autoCorrect={false}
				/>
			</EqualRow>
			<EqualRow>
				<TextField
					{...getFieldProps("unitPrice", "Unit price")}
					prefix="$"
					keyboardType="decimal-pad"
				/>
				<InputFrame label="Amount">
					<View style={styles.amount}>
						<AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
							{formatMoney(amount)}
						</AppText>
					</View>
				</InputFrame>
			</EqualRow>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { gap: spacing.md, paddingTop: spacing.sm },
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		marginBottom: -spacing.sm,
	},
	remove: { marginLeft: "auto", marginRight: -spacing.sm },
	amount: { minHeight: sizes.input, justifyContent: "center" },
});
