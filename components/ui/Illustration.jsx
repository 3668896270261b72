import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { colors, radii, shadows, tones } from "../../constants/tokens";
import { Icon } from "./Icon";

const CLOUD_PATH =
	"M0 14a7 7 0 0 1 6-7 10 10 0 0 1 19-1 8 8 0 0 1 9 8 4 4 0 0 1-4 4H4a4 4 0 0 1-4-4Z";
const RICE_TUFTS = [
	[26, 108],
	[44, 104],
	[152, 97],
	[174, 100],
	[62, 130],
	[140, 126],
	[34, 136],
	[168, 130],
];

/** Flooded rice paddies between contour levees, with `icon` naming the subject. */
export function Illustration({ icon, tone = "brand" }) {
	const clipId = useId();
	return (
		<View aria-hidden style={styles.frame}>
			<Svg width={200} height={148}>
				<Defs>
					<ClipPath id={clipId}>
						<Rect width={200} height={148} rx={36} />
					</ClipPath>
				</Defs>
				<G clipPath={`url(#${clipId})`}>
					<Rect width={200} height={148} fill={colors.sheet} />
					<Circle cx={158} cy={40} r={17} fill={colors.sun} />
					<Path d={CLOUD_PATH} transform="translate(20 28)" fill={colors.cloudLight} />
					<Path d={CLOUD_PATH} transform="translate(152 40) scale(0.9)" fill={colors.card} />
					<Path d="M0 82c40-12 70 2 110-2s60-10 90-4v72H0Z" fill={colors.fieldFill} />
					<Path d="M0 96c45-10 75 4 115-2s55-12 85-6v60H0Z" fill={colors.water} />
					<Path
						d="M0 116c50-8 70 4 112-2s58-12 88-5v9c-30-7-46-1-88 5S50 117 0 125Z"
						fill={colors.fieldFill}
					/>
					{RICE_TUFTS.map(([x, y]) => (
						<Path
							key={x}
							d={`M${x} ${y}v-9m0 9q-1-5-5-7m5 7q1-5 5-7`}
							stroke={tones.good.text}
							strokeWidth={1.6}
							strokeLinecap="round"
							fill="none"
						/>
					))}
				</G>
			</Svg>
			<View style={styles.medallion}>
				<Icon name={icon} size={34} color={tones[tone].text} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: "center" },
	medallion: {
		position: "absolute",
		top: 38,
		padding: 15,
		borderRadius: radii.card,
		backgroundColor: colors.card,
		boxShadow: shadows.floating,
	},
});
