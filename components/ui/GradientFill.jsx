import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { gradients } from "../../constants/tokens";

/** Fills its parent, which needs `overflow: "hidden"` for round corners. `name` is a key of `gradients`. */
export function GradientFill({ name = "brand" }) {
	const gradientId = useId();
	const stops = gradients[name];
	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: stops[1] }]}>
			<Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
				<Defs>
					<LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
						{stops.map((color, index) => (
							<Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
						))}
					</LinearGradient>
				</Defs>
				<Rect width="1" height="1" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { pointerEvents: "none" },
});
