import { isUnitProgram, normalizeSearchText } from "@levee/domain";
import { useController, useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { selectProducts } from "../../store/products/productSelectors";
import { Banner } from "../ui/Banner";
import { FormCard } from "../ui/FormCard";
import { InputFrame } from "../ui/InputFrame";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";

const BASIS_OPTIONS = [
	{ value: "spend", label: "Spend" },
	{ value: "units", label: "Quantity" },
];
const REWARD_TYPE_OPTIONS = [
	{ value: "percent", label: "Percent" },
	{ value: "perUnit", label: "Per unit" },
];

function SegmentedField({ control, name, label, options }) {
	const { field } = useController({ control, name });
	return (
		<InputFrame label={label}>
			<SegmentedControl
				label={label}
				options={options}
				value={field.value}
				onChange={field.onChange}
			/>
		</InputFrame>
	);
}

function OtherUnitBanner({ productIds, unit }) {
	const products = useSelector(selectProducts);
	const product = products.find(
		(candidate) =>
			productIds.includes(candidate.id) &&
			normalizeSearchText(candidate.unit) !== normalizeSearchText(unit),
	);
	if (!product) return null;
	return (
		<Banner
			tone="caution"
			message={`${product.name} is sold by the ${product.unit}. Only lines billed by the ${unit} will count.`}
		/>
	);
}

/** The threshold and reward inputs of a program form. */
export function ProgramRewardCard({ control }) {
	const [basis, rewardType, unitText, productIds] = useWatch({
		control,
		name: ["basis", "rewardType", "unit", "productIds"],
	});
	const unit = unitText.trim();
	const hasUnit = isUnitProgram({ basis, rewardType });
	const isPercent = rewardType === "percent";

	return (
		<FormCard title="Reward">
			<SegmentedField control={control} name="basis" label="Qualify by" options={BASIS_OPTIONS} />
			<TextField
				control={control}
				name="threshold"
				label="Threshold"
				hint="The least that a grower must buy to claim."
				prefix={basis === "spend" ? "$" : undefined}
				suffix={basis === "units" ? unit : undefined}
				keyboardType="decimal-pad"
			/>
			<SegmentedField
				control={control}
				name="rewardType"
				label="Pay by"
				options={REWARD_TYPE_OPTIONS}
			/>
			<TextField
				control={control}
				name="rewardValue"
				label="Rebate"
				hint="Paid on all qualifying purchases."
				prefix={isPercent ? undefined : "$"}
				suffix={isPercent ? "%" : `per ${unit || "unit"}`}
				keyboardType="decimal-pad"
			/>
			{hasUnit ? (
				<TextField
					control={control}
					name="unit"
					label="Unit"
					hint="As it appears on invoices, like gal or bag."
					autoCapitalize="none"
					autoCorrect={false}
				/>
			) : null}
			{hasUnit && unit ? <OtherUnitBanner productIds={productIds} unit={unit} /> : null}
		</FormCard>
	);
}
