import { IconTile } from "../ui/IconTile";
import { OptionSheet } from "../ui/OptionSheet";
import { formatFieldCount } from "./farmFormat";

/** Chooses among `groups`, `[{ farm, fields }]`. `onSelect` receives the farm. */
export function FarmPickerSheet({ groups, onSelect, ...sheetProps }) {
	const options = groups.map(({ farm, fields }) => ({
		value: farm.id,
		label: farm.name,
		description: formatFieldCount(fields.length),
		leading: <IconTile icon="barn" tone="good" size={40} />,
	}));
	const selectFarm = (farmId) => onSelect(groups.find(({ farm }) => farm.id === farmId).farm);
	return <OptionSheet options={options} onSelect={selectFarm} {...sheetProps} />;
}
