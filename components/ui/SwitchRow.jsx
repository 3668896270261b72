import { Switch } from "react-native";
import { colors, tones } from "../../constants/tokens";
import { ListRow } from "./ListRow";

export function SwitchRow({ leading, title, subtitle, value, onChange }) {
	const control = (
		<Switch
			aria-label={title}
			value={value}
			onValueChange={onChange}
			thumbColor={colors.card}
			trackColor={{ false: tones.unknown.solid, true: tones.good.solid }}
		/>
	);
	return <ListRow leading={leading} title={title} subtitle={subtitle} trailing={control} />;
}
