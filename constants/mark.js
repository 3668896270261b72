import { colors } from "./tokens.js";

const LEVEE_STROKE = { fill: "none", strokeWidth: 8, strokeLinecap: "round" };

/** Levee's mark on a 100 × 100 grid: a rice seedling above two contour levees. */
export const MARK_SHAPES = [
	{ d: "M50 4C60 18 60 38 50 56C40 38 40 18 50 4Z", fill: colors.accent },
	{ d: "M45 59C29 56 19 44 17 27C32 31 42 42 45 59Z", fill: colors.accent },
	{ d: "M55 59C71 56 81 44 83 27C68 31 58 42 55 59Z", fill: colors.accent },
	{ d: "M11 72C26 62 38 68 50 72S74 80 89 69", stroke: colors.onDark, ...LEVEE_STROKE },
	{ d: "M22 87C32 83 41 86 50 89S68 94 78 90", stroke: colors.water, ...LEVEE_STROKE },
];
