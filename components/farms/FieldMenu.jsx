import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { useToastedSave } from "../../hooks/useToastedSave";
import { selectUnits } from "../../store/account/accountSelectors";
import { selectFarms } from "../../store/farms/farmSelectors";
import { updateField } from "../../store/farms/farmThunks";
import { fieldSelected } from "../../store/weather/weatherSlice";
import { openTab } from "../../utils/navigation";
import { ActionSheet } from "../ui/ActionSheet";
import { formatArea, formatCrop } from "./farmFormat";

/** The actions on an active field. `onMove` opens the farm picker. */
export function FieldMenu({ field, onMove, onClose }) {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const save = useToastedSave();
	const units = useSelector(selectUnits);
	const hasOtherFarms = useSelector((state) => selectFarms(state).length > 1);

	function openWeather() {
		dispatch(fieldSelected(field.id));
		openTab(navigation, "Weather");
	}

	const actions = [
		{
			icon: "weather-partly-cloudy",
			label: "See weather",
			description: "Spray windows and the week ahead",
			onPress: openWeather,
		},
		{
			icon: "pencil-outline",
			label: "Edit field",
			description: "Name, crop, area and boundary",
			onPress: () => navigation.navigate("FieldEditor", { fieldId: field.id }),
		},
		hasOtherFarms && { icon: "swap-horizontal", label: "Move to another farm", onPress: onMove },
		{
			icon: "archive-arrow-down-outline",
			label: "Archive",
			description: "You can restore it later",
			onPress: () => save(updateField(field.id, { archived: true }), `${field.name} archived`),
		},
	];

	return (
		<ActionSheet
			title={field.name}
			subtitle={`${formatCrop(field)} · ${formatArea(field.acres, units)}`}
			actions={actions.filter(Boolean)}
			onClose={onClose}
		/>
	);
}
