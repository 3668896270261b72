import { useSelector } from "react-redux";
import { selectFarmGroups } from "../../../store/farms/farmSelectors";
import { EqualRow } from "../../ui/EqualRow";
import { FormCard } from "../../ui/FormCard";
import { RowCard } from "../../ui/RowCard";
import { SelectField } from "../../ui/SelectField";
import { SwitchRow } from "../../ui/SwitchRow";
import { TextField } from "../../ui/TextField";
import { RunResult } from "../RunResult";

const NO_FIELD_OPTION = { value: null, label: "No field" };

export function ResultStep({ wizard }) {
	const { form, units, inputs, measurements, differsFromDrill } = wizard;
	const fieldOptions = useSelector(selectFarmGroups).flatMap(({ farm, fields }) =>
		fields.map((field) => ({ value: field.id, label: field.name, description: farm.name })),
	);

	return (
		<>
			<RunResult run={measurements} units={units} />
			{differsFromDrill ? (
				<RowCard>
					<SwitchRow
						title="Update the drill too"
						subtitle="Keep this target and these measurements for next time."
						value={inputs.shouldUpdateDrill}
						onChange={(shouldUpdate) => form.setValue("shouldUpdateDrill", shouldUpdate)}
					/>
				</RowCard>
			) : null}
			<FormCard>
				<EqualRow>
					<TextField
						control={form.control}
						name="gateSetting"
						label="Gate setting"
						placeholder="Optional"
						autoComplete="off"
						autoCorrect={false}
					/>
					{fieldOptions.length > 0 ? (
						<SelectField
							control={form.control}
							name="fieldId"
							label="Field"
							options={[NO_FIELD_OPTION, ...fieldOptions]}
						/>
					) : null}
				</EqualRow>
			</FormCard>
		</>
	);
}
