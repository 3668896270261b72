import { memo } from "react";
import { G, Path, Rect } from "react-native-svg";
import { colors, tones } from "../../../constants/tokens";
import { DrawingFrame } from "./DrawingFrame";
import { Ground, Seeds, Stroke } from "./shapes";

const OPENER_XS = [70, 110, 150, 190, 230, 270];
const CAUGHT_OPENER_XS = OPENER_XS.slice(3);
const TIRE_XS = [16, 300];
const FALLING_SEEDS = [
	[-1, 109, 70],
	[2, 117, 110],
];
const CALLOUTS = [
	{ text: "Row spacing", x: 90, y: 163 },
	{ text: "Openers caught", x: 230, y: 163 },
];

export const OpenersDrawing = memo(function OpenersDrawing() {
	return (
		<DrawingFrame
			description="A drill from behind, with the row spacing marked between two openers and cups under three others"
			callouts={CALLOUTS}
		>
			<Ground y={146} />
			<Stroke d="M30 104h14V62h252v42h14" color={colors.cloudDark} width={6} />
			{TIRE_XS.map((x) => (
				<Tire key={x} x={x} />
			))}
			{OPENER_XS.map((x) => (
				<Opener key={x} x={x} />
			))}
			<Path d="M40 22h260l-8 36H48Z" fill={colors.selected} />
			<Path d="M42.2 32h255.6l-1.3 6H43.5Z" fill={colors.accent} />
			<Rect x={34} y={14} width={272} height={10} rx={5} fill={colors.action} />
			{CAUGHT_OPENER_XS.map((x) => (
				<Cup key={x} x={x} />
			))}
			<Stroke
				d="M70 108v34M110 108v34"
				color={tones.poor.solid}
				width={1.5}
				strokeDasharray={[2, 4]}
			/>
			<Stroke d="M73 121h34m-28-5-6 5 6 5m22-10 6 5-6 5" color={tones.poor.solid} width={2.5} />
		</DrawingFrame>
	);
});

function Tire({ x }) {
	return (
		<G transform={`translate(${x} 66)`}>
			<Rect width={24} height={82} rx={10} fill={colors.navy} />
			{[14, 26, 38, 50, 62].map((y) => (
				<Stroke key={y} d={`M5 ${y + 6}l7-6 7 6`} color={colors.cloudDark} width={2} />
			))}
		</G>
	);
}

function Opener({ x }) {
	return (
		<G transform={`translate(${x} 0)`}>
			<Stroke d="M0 58v32" color={colors.navy} width={6} />
			<Stroke d="M-3 71h6M-3 76h6M-3 81h6" color={colors.cloud} width={1.2} />
			<Stroke d="M-8 83l6 20M8 83l-6 20" color={colors.cloudDark} width={4} />
			<Rect x={-7} y={56} width={14} height={10} rx={3} fill={colors.action} />
		</G>
	);
}

function Cup({ x }) {
	return (
		<G transform={`translate(${x} 0)`}>
			<Seeds positions={FALLING_SEEDS} />
			<Path d="M-14 123h28l-4 25h-20Z" fill={colors.card} />
			<Path d="M-10 134q10-7 20 0l-2 12H-8Z" fill={colors.grain} />
			<Stroke d="M-14 123h28" color={colors.cloud} width={2.5} />
		</G>
	);
}
