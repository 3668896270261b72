import { area, curveMonotoneX } from "d3-shape";

export const HOUR_WIDTH = 54;
export const CURVE_HEIGHT = 58;

// The space above holds the highest point's label.
const TOP_Y = 24;
const BOTTOM_Y = CURVE_HEIGHT - 8;

/** Returns the SVG paths across all `hours`, and each hour's y, which is null where data is missing. */
export function buildTemperatureCurve(hours) {
	const temperatures = hours.map((hour) => hour.temperatureF);
	const knownTemperatures = temperatures.filter((value) => value !== null);
	const min = Math.min(...knownTemperatures);
	const span = Math.max(Math.max(...knownTemperatures) - min, 1);
	const pointYs = temperatures.map((value) =>
		value === null ? null : BOTTOM_Y - ((value - min) / span) * (BOTTOM_Y - TOP_Y),
	);

	// The first and last values repeat, so that the curve reaches both edges.
	const pathYs = [pointYs[0], ...pointYs, pointYs.at(-1)];
	const shape = area()
		.defined((y) => y !== null)
		.curve(curveMonotoneX)
		.x((y, index) => (index - 0.5) * HOUR_WIDTH)
		.y0(CURVE_HEIGHT)
		.y1((y) => y);
	const linePath = shape.lineY1()(pathYs) ?? "";
	return { pointYs, linePath, areaPath: shape(pathYs) ?? "" };
}
