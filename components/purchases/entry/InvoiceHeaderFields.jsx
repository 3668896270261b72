import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { GrowerField } from "../../growers/GrowerField";
import { DateField } from "../../ui/DateField";
import { FormCard } from "../../ui/FormCard";
import { TextField } from "../../ui/TextField";

/** The grower, number and dates of `form`, the invoice's useForm. */
export function InvoiceHeaderFields({ form: { control, trigger } }) {
	const [issueDate, dueDate] = useWatch({ control, name: ["issueDate", "dueDate"] });
	// A change to either date can cause or clear the error under the due date.
	useEffect(() => {
		trigger("dueDate");
	}, [issueDate, dueDate, trigger]);

	return (
		<FormCard>
			<GrowerField control={control} name="growerId" label="Grower" />
			<TextField
				control={control}
				name="number"
				label="Invoice number"
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<DateField control={control} name="issueDate" label="Issue date" />
			<DateField control={control} name="dueDate" label="Due date" />
		</FormCard>
	);
}
