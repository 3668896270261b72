import { memo } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { colors, tones } from "../../../constants/tokens";
import { DrawingFrame } from "./DrawingFrame";
import { Ground, Seeds, Stroke, Wheel } from "./shapes";

const PLANTED_SEEDS = [12, 28, 44, 60, 76].map((x, index) => [x, 159, index % 2 ? 20 : -20]);

export const DrillDrawing = memo(function DrillDrawing() {
	return (
		<DrawingFrame description="A tractor pulling a seed drill">
			<Circle cx={304} cy={34} r={16} fill={colors.sun} />
			<Stroke d="M26 34h44M40 25h16M132 22h26" color={colors.card} width={12} />
			<Ground y={148} />
			<Seeds positions={PLANTED_SEEDS} size={1.3} color={colors.sun} />
			<Drill />
			<Tractor />
		</DrawingFrame>
	);
});

function Drill() {
	return (
		<G>
			<Stroke d="M58 108h76l24 14h24" color={colors.cloudDark} width={6} />
			<Stroke d="M66 108 42 137M86 100c0 16-6 20-6 36" color={colors.cloudDark} width={4} />
			<Circle cx={80} cy={142} r={12} fill={colors.cloudLight} />
			<Circle cx={80} cy={142} r={3} fill={colors.cloudDark} />
			<Wheel x={42} y={138} radius={11} />
			<Path d="M62 64h72l-5 22-15 20H82L67 86Z" fill={colors.selected} />
			<Path d="M64.3 74h67.4l-1.4 6H65.7Z" fill={colors.accent} />
			<Rect x={58} y={56} width={80} height={10} rx={5} fill={colors.action} />
			<Wheel x={118} y={127} radius={22} />
		</G>
	);
}

function Tractor() {
	return (
		<G>
			<Stroke d="M266 90V62q0-5-5-5" color={colors.navy} width={4} />
			<Path d="M186 96l6-44h44l10 34h52q12 0 13 12l1 26H186Z" fill={colors.rain} />
			<Path d="M198 58h33l9 30h-46Z" fill={colors.onDarkSecondary} />
			<Stroke d="M214 58v30" color={colors.rain} width={3} />
			<Rect x={185} y={45} width={57} height={9} rx={4.5} fill={colors.action} />
			<Stroke d="M256 98h26M256 105h26" color={colors.action} width={3} />
			<Rect x={303} y={95} width={8} height={7} rx={2} fill={tones.caution.fill} />
			<Wheel x={205} y={116} radius={33} />
			<Wheel x={288} y={128} radius={21} />
		</G>
	);
}
