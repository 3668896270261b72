import { G, Line, Rect, Text } from "react-native-svg";
import { projectPoint, unprojectPosition } from "../../utils/mapViewport";

const ORIGIN = { lat: 34.5, lon: -91.55 };
const PLOT_DEGREES = { lat: 0.003627, lon: 0.00438 };
const PLOT_COLORS = ["#4C6B45", "#716F45", "#466138", "#5F7544", "#7B7652", "#526B3C", "#3F5F3A"];
const TURNROW_COLOR = "#8C8566";
const MAX_PLOT_COUNT = 1500;
const PLOTS_PER_MILE = 4;

function listIndexes(from, to, axis) {
	const [first, last] = [from, to].map((point) =>
		Math.floor((point[axis] - ORIGIN[axis]) / PLOT_DEGREES[axis]),
	);
	return Array.from({ length: last - first + 1 }, (unused, offset) => first + offset);
}

/** Draws 40-acre plots in place of satellite imagery, which the preview does not load. */
export function PreviewTerrain({ viewport, areRoadsShown }) {
	const { width, height } = viewport;
	const southWest = unprojectPosition({ x: 0, y: height }, viewport);
	const northEast = unprojectPosition({ x: width, y: 0 }, viewport);
	const rows = listIndexes(southWest, northEast, "lat");
	const columns = listIndexes(southWest, northEast, "lon");
	if (rows.length * columns.length > MAX_PLOT_COUNT) {
		return <Rect width={width} height={height} fill={PLOT_COLORS[0]} />;
	}

	function projectPlotCorner(row, column) {
		const point = {
			lat: ORIGIN.lat + row * PLOT_DEGREES.lat,
			lon: ORIGIN.lon + column * PLOT_DEGREES.lon,
		};
		return projectPoint(point, viewport);
	}

	function renderPlot(row, column) {
		const topLeft = projectPlotCorner(row + 1, column);
		const size = projectPlotCorner(row, column).y - topLeft.y;
		return (
			<Rect
				key={`${row}/${column}`}
				{...topLeft}
				width={size}
				height={size}
				fill={PLOT_COLORS[Math.abs(row * 8 + column * 3 + row * column) % PLOT_COLORS.length]}
				stroke={TURNROW_COLOR}
				strokeWidth={size / 30}
			/>
		);
	}

	function renderRoad(row) {
		const { y } = projectPlotCorner(row, 0);
		return (
			<G key={row}>
				<Line x1={0} y1={y} x2={width} y2={y} stroke="#E8E2C8" strokeWidth={4} />
				<Text x={12} y={y - 8} fill="#FFFFFF" fontSize={12} fontFamily="sans-serif">
					Section road
				</Text>
			</G>
		);
	}

	return (
		<G>
			{rows.flatMap((row) => columns.map((column) => renderPlot(row, column)))}
			{areRoadsShown ? rows.filter((row) => row % PLOTS_PER_MILE === 0).map(renderRoad) : null}
		</G>
	);
}
