import { getContractSymbol, listContractMonths } from "@levee/domain";
import { useEffect } from "react";
import { useController, useWatch } from "react-hook-form";
import { SIGNED_NUMBER_KEYBOARD } from "../../constants/keyboards";
import { getFocusNextProps } from "../../utils/inputProps";
import { DateField } from "../ui/DateField";
import { FormCard } from "../ui/FormCard";
import { InputFrame } from "../ui/InputFrame";
import { SegmentedControl } from "../ui/SegmentedControl";
import { SelectField } from "../ui/SelectField";
import { TextField } from "../ui/TextField";
import { formatContractMonth } from "./marketFormat";

// The exchange lists seven months at a time.
const LISTED_CONTRACT_COUNT = 7;
const TIMING_OPTIONS = [
	{ value: "now", label: "Just now" },
	{ value: "earlier", label: "Earlier" },
];

function listContractOptions(frontMonth, quotedMonths) {
	const months = [...listContractMonths(frontMonth, LISTED_CONTRACT_COUNT), ...quotedMonths];
	return [...new Set(months)].map((contractMonth) => ({
		value: contractMonth,
		label: formatContractMonth(contractMonth),
		description: `${getContractSymbol(contractMonth)}${contractMonth === frontMonth ? " · front month" : ""}`,
	}));
}

/** The inputs of createQuoteFormSchema, for a react-hook-form `form`. */
export function QuoteFormFields({ form, frontMonth, quotedMonths }) {
	const { control, getFieldState, trigger } = form;
	const { field: timing } = useController({ control, name: "timing" });
	const [contractMonth, date] = useWatch({ control, name: ["contractMonth", "date"] });

	// The error under the time also depends on these two inputs.
	useEffect(() => {
		if (getFieldState("time").invalid) trigger("time");
	}, [contractMonth, date, getFieldState, trigger]);

	return (
		<FormCard>
			<SelectField
				control={control}
				name="contractMonth"
				label="Contract month"
				options={listContractOptions(frontMonth, quotedMonths)}
			/>
			<TextField
				control={control}
				name="price"
				label="Last price"
				prefix="$"
				suffix="per cwt"
				keyboardType="decimal-pad"
				{...getFocusNextProps(form, "change")}
			/>
			<TextField
				control={control}
				name="change"
				label="Change"
				hint="From the previous close. Start with − for a drop."
				prefix="$"
				suffix="per cwt"
				keyboardType={SIGNED_NUMBER_KEYBOARD}
				autoCorrect={false}
			/>
			<InputFrame label="Traded">
				<SegmentedControl
					label="Traded"
					options={TIMING_OPTIONS}
					value={timing.value}
					onChange={timing.onChange}
				/>
			</InputFrame>
			{timing.value === "earlier" ? (
				<>
					<DateField control={control} name="date" label="Date" />
					<TextField
						control={control}
						name="time"
						label="Time"
						hint="Your local time. The market closes at 1:20 pm Central."
						autoCapitalize="none"
						autoCorrect={false}
					/>
				</>
			) : null}
		</FormCard>
	);
}
