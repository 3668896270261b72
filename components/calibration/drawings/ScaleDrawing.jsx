import { memo } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { colors } from "../../../constants/tokens";
import { DrawingFrame } from "./DrawingFrame";
import { Seeds, Stroke } from "./shapes";

const POURED_SEEDS = [
	[150, 39, 20],
	[158, 44, 50],
	[153, 50, 80],
	[164, 53, 60],
	[158, 59, 100],
	[168, 63, 75],
	[161, 68, 60],
];
const HEAPED_SEEDS = [
	[146, 98, 20],
	[160, 88, -30],
	[174, 84, 15],
	[168, 100, 60],
	[186, 94, -20],
	[198, 103, 35],
	[152, 110, -40],
	[182, 110, 10],
];
const CUP_XS = [262, 298];
const CALLOUTS = [{ text: "Zero on the empty tub first", x: 170, y: 166 }];

export const ScaleDrawing = memo(function ScaleDrawing() {
	return (
		<DrawingFrame description="Seed poured from a cup into a tub on a scale" callouts={CALLOUTS}>
			<Rect y={150} width={340} height={30} fill={colors.cloudLight} />
			<Path d="M118 72h104l-11 46h-82Z" fill={colors.card} />
			<Path d="M128 96q20-6 32-17 10-8 20 0 12 11 32 17l-5 19h-74Z" fill={colors.grain} />
			<Seeds positions={HEAPED_SEEDS} size={1.3} color={colors.soil} />
			<Stroke d="M118 72l11 46h82l11-46M114 72h8m96 0h8" color={colors.cloud} width={3} />
			<Scale />
			<Cup transform="translate(96 22) rotate(102)" />
			<Seeds positions={POURED_SEEDS} size={1.3} />
			{CUP_XS.map((x) => (
				<Cup key={x} transform={`translate(${x} 150) scale(0.7)`} />
			))}
			<SeedBag />
		</DrawingFrame>
	);
});

function Scale() {
	return (
		<G>
			<Path d="M116 124h108l8 22q1 5-5 5H113q-6 0-5-5Z" fill={colors.selected} />
			<Rect x={110} y={118} width={120} height={7} rx={3.5} fill={colors.action} />
			<Rect x={144} y={129} width={52} height={18} rx={4} fill={colors.navy} />
			<Stroke
				d="M157 133v10m5 0h.1m4-10h6v10h-6Zm0 5h6m4-5h6v10h-6Z"
				color={colors.accent}
				width={1.8}
			/>
			<Circle cx={129} cy={138} r={4.5} fill={colors.water} />
			<Circle cx={211} cy={138} r={4.5} fill={colors.accent} />
		</G>
	);
}

/** The origin is the center of the cup's base. */
function Cup({ transform }) {
	return (
		<G transform={transform}>
			<Path d="M-21-44h42L15 0h-30Z" fill={colors.card} />
			<Path d="M-15.5-26q15.5-8 31 0L12-3h-24Z" fill={colors.grain} />
			<Stroke d="M-21-44h42" color={colors.cloud} width={3.5} />
		</G>
	);
}

function SeedBag() {
	return (
		<G>
			<Path d="M26 82h52q6 34 2 64-1 5-6 5H30q-5 0-6-5-4-30 2-64Z" fill={colors.fieldFill} />
			<Rect x={23} y={77} width={58} height={9} rx={3} fill={colors.action} />
			<Circle cx={52} cy={116} r={17} fill={colors.card} />
			<Stroke d="M52 127v-21m0 21q-1-10-9-14m9 14q1-10 9-14" color={colors.action} width={2.2} />
		</G>
	);
}
