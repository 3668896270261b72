import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { colors, radii, spacing, tones } from "../../../constants/tokens";
import { AppText } from "../../ui/AppText";

const WIDTH = 340;
const HEIGHT = 180;
const CALLOUT_BOX = { width: 220, height: 24 };

/**
 * Scales SVG `children`, drawn in a 340 × 180 box, to its parent's width. `callouts` is
 * `[{ text, x, y }]`, each centered on its point. `description` is what a screen reader says.
 */
export function DrawingFrame({ description, callouts = [], children }) {
	return (
		<View accessible role="img" aria-label={description} style={styles.frame}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
				{children}
			</Svg>
			{callouts.map(({ text, x, y }) => (
				<View
					key={text}
					style={[styles.anchor, { left: `${(x / WIDTH) * 100}%`, top: `${(y / HEIGHT) * 100}%` }]}
				>
					<View style={styles.callout}>
						<AppText aria-hidden variant="label" allowFontScaling={false} color={colors.onDark}>
							{text}
						</AppText>
					</View>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		aspectRatio: WIDTH / HEIGHT,
		borderRadius: radii.tile,
		backgroundColor: tones.info.fill,
		overflow: "hidden",
	},
	anchor: {
		...CALLOUT_BOX,
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		marginLeft: -CALLOUT_BOX.width / 2,
		marginTop: -CALLOUT_BOX.height / 2,
	},
	callout: {
		paddingHorizontal: spacing.sm,
		paddingVertical: 3,
		borderRadius: radii.round,
		backgroundColor: colors.navy,
	},
});
