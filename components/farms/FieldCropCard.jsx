import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { getFocusNextProps } from "../../utils/inputProps";
import { ChipRow } from "../ui/ChipRow";
import { DateField } from "../ui/DateField";
import { FormCard } from "../ui/FormCard";
import { TextField } from "../ui/TextField";

const COMMON_CROPS = ["Rice", "Soybeans", "Corn", "Wheat", "Cotton", "Fallow"].map((crop) => ({
	value: crop,
	label: crop,
}));

/** The crop, variety and planting date inputs of the field form. */
export function FieldCropCard({ form }) {
	const { control } = form;
	const crop = useWatch({ control, name: "crop" });
	const selectCrop = (value) =>
		form.setValue("crop", value, { shouldDirty: true, shouldValidate: true });

	return (
		<FormCard title="Planting">
			<View style={styles.crop}>
				<TextField
					control={control}
					name="crop"
					label="Crop"
					autoCapitalize="words"
					{...getFocusNextProps(form, "variety")}
				/>
				<ChipRow label="Common crops" options={COMMON_CROPS} value={crop} onChange={selectCrop} />
			</View>
			<TextField
				control={control}
				name="variety"
				label="Variety"
				placeholder="Optional"
				autoCorrect={false}
			/>
			<DateField control={control} name="plantingDate" label="Planting date" isOptional />
		</FormCard>
	);
}

const styles = StyleSheet.create({
	crop: { gap: spacing.sm },
});
