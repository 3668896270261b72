import { colors } from "./tokens.js";

const GRAIN_PATH = "M0 0C5.5 4 5.5 13 0 18C-5.5 13 -5.5 4 0 0Z";
// The base and rotation of each grain along the stem: [x, y, degrees].
const GRAINS = [
	[49, 19, -20],
	[59, 15, -14],
	[54, 12, -112],
	[69, 17, -6],
	[68, 11, -80],
	[78, 22, -50],
	[77, 27, -8],
];

function createStroke(d, stroke, strokeWidth) {
	return { d, stroke, strokeWidth, fill: "none", strokeLinecap: "round" };
}

/** Levee's mark on a 100 × 100 grid: a ripe head of rice above two contour levees. */
export const MARK_SHAPES = [
	createStroke("M38 60C36 40 38 22 50 14", colors.accent, 4),
	{ d: "M35 61C22 54 15 41 14 25C26 32 33 44 35 61Z", fill: colors.accent },
	...GRAINS.map(([x, y, degrees]) => ({
		d: GRAIN_PATH,
		transform: `translate(${x} ${y}) rotate(${degrees})`,
		fill: colors.grain,
	})),
	createStroke("M11 73C26 63 38 69 50 73S74 81 89 70", colors.onDark, 8),
	createStroke("M22 88C32 84 41 87 50 90S68 95 78 91", colors.water, 8),
];
