import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../../constants/tokens";
import { GradientFill } from "../ui/GradientFill";
import { Screen } from "../ui/Screen";

// Contour levees, as a rice field shows them from above, on a 390 × 844 grid.
const CONTOUR_PATH = "M-20 60C50 10 110 90 190 70S300-20 410 10";
const CONTOURS = Array.from({ length: 14 }, (unused, index) => ({
	transform: `translate(0 ${index * 62 + 10}) scale(1 ${1 + 0.5 * Math.sin(index / 2)})`,
	strokeOpacity: 0.05 + 0.005 * index,
}));

/** A Screen on the navy gradient. */
export function NavyScreen({ footer, children }) {
	return (
		<View style={styles.page}>
			<GradientFill />
			<View aria-hidden style={StyleSheet.absoluteFill}>
				<Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
					{CONTOURS.map((contour) => (
						<Path
							key={contour.transform}
							d={CONTOUR_PATH}
							fill="none"
							stroke={colors.water}
							strokeWidth={1.5}
							{...contour}
						/>
					))}
				</Svg>
			</View>
			<Screen hasDarkTop footer={footer} style={styles.screen}>
				{children}
			</Screen>
		</View>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1 },
	screen: { backgroundColor: colors.transparent },
});
