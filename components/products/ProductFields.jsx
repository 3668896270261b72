import { PRODUCT_CATEGORIES } from "@levee/domain";
import { Controller } from "react-hook-form";
import { FormCard } from "../ui/FormCard";
import { RowCard } from "../ui/RowCard";
import { SelectField } from "../ui/SelectField";
import { SwitchRow } from "../ui/SwitchRow";
import { TextField } from "../ui/TextField";
import { CategoryTile } from "./CategoryTile";

const CATEGORY_OPTIONS = PRODUCT_CATEGORIES.map((category) => ({
	value: category,
	label: category,
	leading: <CategoryTile category={category} size={36} />,
}));

export function ProductFields({ control }) {
	return (
		<>
			<FormCard>
				<TextField control={control} name="name" label="Name" autoCapitalize="words" />
				<SelectField
					control={control}
					name="category"
					label="Category"
					options={CATEGORY_OPTIONS}
				/>
				<TextField
					control={control}
					name="unit"
					label="Billing unit"
					hint="Fills in on new invoice lines, such as gal, bag or ton."
					autoCapitalize="none"
					autoCorrect={false}
				/>
				<TextField control={control} name="description" label="Description (optional)" multiline />
				<TextField
					control={control}
					name="rateText"
					label="Rates (optional)"
					hint="One rate a line, with its unit."
					multiline
				/>
			</FormCard>
			<RowCard>
				<Controller
					control={control}
					name="active"
					render={({ field }) => (
						<SwitchRow
							title="Show to growers"
							subtitle="When off, it stays on invoices and in rebate programs."
							value={field.value}
							onChange={field.onChange}
						/>
					)}
				/>
			</RowCard>
		</>
	);
}
