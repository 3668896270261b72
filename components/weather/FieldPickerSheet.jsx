import { useDispatch, useSelector } from "react-redux";
import { selectFarmGroups } from "../../store/farms/farmSelectors";
import { hasLocation } from "../../store/weather/weatherSelectors";
import { fieldSelected } from "../../store/weather/weatherSlice";
import { FieldOutline } from "../farms/FieldOutline";
import { OptionSheet } from "../ui/OptionSheet";

export function FieldPickerSheet({ selectedFieldId, onClose }) {
	const dispatch = useDispatch();
	const options = useSelector(selectFarmGroups).flatMap(({ farm, fields }) =>
		fields.map((field) => ({
			value: field.id,
			label: field.name,
			description: `${farm.name} · ${hasLocation(field) ? field.crop : "No location"}`,
			leading: <FieldOutline boundary={field.boundary} size={40} />,
		})),
	);
	return (
		<OptionSheet
			title="Choose a field"
			searchLabel="Search fields"
			options={options}
			value={selectedFieldId}
			onSelect={(fieldId) => dispatch(fieldSelected(fieldId))}
			onClose={onClose}
		/>
	);
}
