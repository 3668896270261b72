import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { colors } from "../../../constants/tokens";

const TREAD_COUNT = 18;
const LUG_NUT_ANGLES = [0, 72, 144, 216, 288];

/** A tree line above a strip of soil that starts at `y`. */
export function Ground({ y }) {
	return (
		<G transform={`translate(0 ${y})`}>
			<Path d="M0-14c50-14 90 4 150-4s120-14 190-2V2H0Z" fill={colors.fieldFill} />
			<Rect width={340} height={180} fill={colors.soil} />
			<Rect width={340} height={4} fill={colors.navy} opacity={0.12} />
		</G>
	);
}

/** A treaded wheel seen from the side. `children` are drawn over it, where its radius is 50. */
export function Wheel({ x, y, radius, opacity = 1, children }) {
	const treadLength = (Math.PI * 47) / TREAD_COUNT;
	return (
		<G transform={`translate(${x} ${y}) scale(${radius / 50})`} opacity={opacity}>
			<Circle
				r={47}
				fill="none"
				stroke={colors.navy}
				strokeWidth={6}
				strokeDasharray={[treadLength * 1.3, treadLength * 0.7]}
			/>
			<Circle r={46} fill={colors.navy} />
			<Circle r={28} fill={colors.sheet} />
			<Circle r={21} fill={colors.cloudLight} />
			<Circle r={6} fill={colors.selected} />
			{LUG_NUT_ANGLES.map((angle) => (
				<Circle key={angle} cy={-13} r={2} transform={`rotate(${angle})`} fill={colors.cloudDark} />
			))}
			{children}
		</G>
	);
}

/** Grains of rough rice. `positions` is `[[x, y, angleDeg]]`. */
export function Seeds({ positions, size = 1, color = colors.sunRay }) {
	return positions.map(([x, y, angleDeg]) => (
		<Ellipse
			key={`${x},${y}`}
			rx={3.2}
			ry={1.4}
			transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${size})`}
			fill={color}
		/>
	));
}

/** A line with round ends and corners. */
export function Stroke({ d, color, width, ...pathProps }) {
	return (
		<Path
			d={d}
			fill="none"
			stroke={color}
			strokeWidth={width}
			strokeLinecap="round"
			strokeLinejoin="round"
			{...pathProps}
		/>
	);
}
