import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import { colors, tones } from "../../constants/tokens";
import { fitViewport, formatSvgPoints } from "../../utils/mapViewport";
import { Icon } from "../ui/Icon";

const PADDING_RATIO = 0.22;
const RADIUS_RATIO = 0.27;
const MIN_LAT_SPAN = 1e-6;

/** A square tile with the shape of `boundary`, north up, or with `icon` when it is null. */
export const FieldOutline = memo(function FieldOutline({ boundary, size = 60, icon = "sprout" }) {
	const frame = { width: size, height: size };
	const fitOptions = { ...frame, padding: size * PADDING_RATIO, minLatSpan: MIN_LAT_SPAN };
	return (
		<View aria-hidden style={[styles.tile, frame, { borderRadius: size * RADIUS_RATIO }]}>
			{boundary ? (
				<Svg {...frame}>
					<Polygon
						points={formatSvgPoints(boundary, fitViewport(boundary, fitOptions))}
						fill={colors.fieldFill}
						stroke={tones.good.text}
						strokeWidth={size < 48 ? 1.5 : 2}
						strokeLinejoin="round"
					/>
				</Svg>
			) : (
				<Icon name={icon} size={Math.round(size / 2)} color={tones.good.text} />
			)}
		</View>
	);
});

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center", backgroundColor: colors.fieldTile },
});
