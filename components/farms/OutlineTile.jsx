import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, tones } from "../../constants/tokens";
import { fitViewport, formatSvgPoints } from "../../utils/mapViewport";
import { Icon } from "../ui/Icon";

const RADIUS_RATIO = 0.27;
const MIN_LAT_SPAN = 1e-6;

/** A square tile with the shapes of `boundaries`, north up, or with `icon` when there are none. */
export function OutlineTile({ boundaries, size, padding, strokeWidth, icon }) {
	const frame = { width: size, height: size };

	function formatPath() {
		const viewport = fitViewport(boundaries.flat(), {
			...frame,
			padding,
			minLatSpan: MIN_LAT_SPAN,
		});
		return boundaries.map((boundary) => `M${formatSvgPoints(boundary, viewport)}Z`).join("");
	}

	return (
		<View aria-hidden style={[styles.tile, frame, { borderRadius: size * RADIUS_RATIO }]}>
			{boundaries.length > 0 ? (
				<Svg {...frame}>
					<Path
						d={formatPath()}
						fill={colors.fieldFill}
						stroke={tones.good.text}
						strokeWidth={strokeWidth}
						strokeLinejoin="round"
					/>
				</Svg>
			) : (
				<Icon name={icon} size={Math.round(size / 2)} color={tones.good.text} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center", backgroundColor: colors.fieldTile },
});
