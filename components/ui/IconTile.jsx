import { StyleSheet, View } from "react-native";
import { radii, sizes, tones } from "../../constants/tokens";
import { Icon } from "./Icon";

export function IconTile({ icon, tone = "brand", size = sizes.touchTarget }) {
	const { text, fill } = tones[tone];
	return (
		<View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
			<Icon name={icon} size={Math.round(size * 0.55)} color={text} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
});
