import { memo } from "react";
import { Rect } from "react-native-svg";
import { colors, tones } from "../../../constants/tokens";
import { DrawingFrame } from "./DrawingFrame";
import { Ground, Stroke, Wheel } from "./shapes";

const START_X = 62;
const END_X = 278;
const TAPE_TICKS = Array.from(
	{ length: 23 },
	(unused, index) => `M${START_X + 9 * (index + 1)} 139v${index % 4 === 3 ? 7 : 3}`,
).join("");
const CALLOUTS = [
	{ text: "One full turn", x: 170, y: 66 },
	{ text: "Circumference", x: 170, y: 165 },
];

export const WheelDrawing = memo(function WheelDrawing() {
	return (
		<DrawingFrame
			description="A marked wheel rolling one full turn along a tape measure"
			callouts={CALLOUTS}
		>
			<Ground y={138} />
			<MarkedWheel x={START_X} opacity={0.35} />
			<MarkedWheel x={END_X} />
			<Stroke d="M104 46q66-44 132 0" color={colors.rain} width={3} strokeDasharray={[1, 7]} />
			<Stroke d="M224 47l13 0-5-12" color={colors.rain} width={3} />
			<Rect x={START_X} y={138} width={END_X - START_X} height={12} fill={colors.sun} />
			<Stroke d={TAPE_TICKS} color={colors.navy} width={1} />
			<Stroke
				d={`M${START_X} 138v34M${END_X} 138v34M${START_X + 3} 165h${END_X - START_X - 6}`}
				color={colors.card}
				width={2}
			/>
		</DrawingFrame>
	);
});

function MarkedWheel({ x, opacity }) {
	return (
		<Wheel x={x} y={92} radius={46} opacity={opacity}>
			<Rect x={-4} y={28} width={8} height={22} rx={2} fill={tones.poor.solid} />
		</Wheel>
	);
}
