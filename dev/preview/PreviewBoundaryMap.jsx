import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon, Polyline } from "react-native-svg";
import { MAP_SHAPE_STYLES } from "../../constants/mapStyles";
import { sizes } from "../../constants/tokens";
import { CornerHandle } from "../../services/device/CornerHandle";
import { formatSvgPoints, projectPoint, unprojectPosition } from "../../utils/mapViewport";
import { PreviewTerrain } from "./PreviewTerrain";

const MIN_DRAG_DISTANCE = 4;
const ZOOM_PER_WHEEL_UNIT = 1.002;

function convertToSvgStyle({ strokeColor, fillColor = "none", strokeWidth }) {
	return { stroke: strokeColor, fill: fillColor, strokeWidth, strokeLinejoin: "round" };
}

function getPointerPosition(event) {
	const { left, top } = event.currentTarget.getBoundingClientRect();
	return { x: event.clientX - left, y: event.clientY - top };
}

/** BoundaryMap for a browser: click to tap, drag to pan or move a corner, and scroll to zoom. */
export function PreviewBoundaryMap({
	camera,
	outline,
	selectedIndex,
	crossingEdges,
	isInvalid,
	neighbors,
	areRoadsShown,
	bottomOverlap,
	onTap,
	onCornerPress,
	onCornerDrag,
	onCornerDrop,
}) {
	const [size, setSize] = useState(null);
	// Panning and zooming apply until the editor passes another camera.
	const [adjustment, setAdjustment] = useState(null);
	const gestureRef = useRef(null);

	const { center, latSpan } = adjustment?.camera === camera ? adjustment : camera;
	const viewport = size && { ...size, center, latSpan: (latSpan * size.height) / size.width };

	function handlePointerDown(event) {
		const cornerIndex = event.target.closest("[data-corner-index]")?.dataset.cornerIndex;
		event.currentTarget.setPointerCapture(event.pointerId);
		gestureRef.current = {
			start: getPointerPosition(event),
			startViewport: viewport,
			index: cornerIndex === undefined ? null : Number(cornerIndex),
			hasMoved: false,
		};
	}

	function handlePointerMove(event) {
		const gesture = gestureRef.current;
		if (!gesture) return;
		const position = getPointerPosition(event);
		const [dx, dy] = [position.x - gesture.start.x, position.y - gesture.start.y];
		gesture.hasMoved ||= Math.hypot(dx, dy) >= MIN_DRAG_DISTANCE;
		if (!gesture.hasMoved) return;

		if (gesture.index === null) {
			const centerPosition = { x: size.width / 2 - dx, y: size.height / 2 - dy };
			setAdjustment({
				camera,
				latSpan,
				center: unprojectPosition(centerPosition, gesture.startViewport),
			});
		} else {
			onCornerDrag(gesture.index, unprojectPosition(position, viewport));
		}
	}

	function handlePointerUp(event) {
		if (!gestureRef.current) return;
		const { index, hasMoved } = gestureRef.current;
		gestureRef.current = null;
		const point = unprojectPosition(getPointerPosition(event), viewport);
		if (index !== null && hasMoved) onCornerDrop(index, point);
		else if (index !== null) onCornerPress(index);
		else if (!hasMoved) onTap(point, viewport);
	}

	function handleWheel({ deltaY }) {
		setAdjustment({
			camera,
			center,
			latSpan: Math.min(latSpan * ZOOM_PER_WHEEL_UNIT ** deltaY, 2),
		});
	}

	function renderShape(Shape, points, style, key) {
		return (
			<Shape key={key} points={formatSvgPoints(points, viewport)} {...convertToSvgStyle(style)} />
		);
	}

	function renderCorner(corner, index) {
		const { x, y } = projectPoint(corner, viewport);
		return (
			<View
				key={index}
				aria-label={`Corner ${index + 1}`}
				dataSet={{ cornerIndex: index }}
				style={[styles.corner, { left: x, top: y }]}
			>
				<CornerHandle isSelected={index === selectedIndex} />
			</View>
		);
	}

	return (
		<View
			testID="boundary-map"
			onLayout={({ nativeEvent: { layout } }) =>
				layout.width > 0 && setSize({ width: layout.width, height: layout.height })
			}
			onPointerDown={handlePointerDown}
			onPointerMove={handlePointerMove}
			onPointerUp={handlePointerUp}
			onWheel={handleWheel}
			style={[StyleSheet.absoluteFill, styles.map, { bottom: -bottomOverlap }]}
		>
			{viewport ? (
				<>
					<Svg {...size}>
						<PreviewTerrain viewport={viewport} areRoadsShown={areRoadsShown} />
						{neighbors.map(({ id, boundary }) =>
							renderShape(Polygon, boundary, MAP_SHAPE_STYLES.neighbor, id),
						)}
						{outline.length > 1
							? renderShape(Polygon, outline, MAP_SHAPE_STYLES[isInvalid ? "invalid" : "valid"])
							: null}
						{crossingEdges.map((edge, index) =>
							renderShape(Polyline, edge, MAP_SHAPE_STYLES.crossingEdge, index),
						)}
					</Svg>
					{outline.map(renderCorner)}
				</>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	map: { overflow: "hidden", touchAction: "none", userSelect: "none" },
	corner: { position: "absolute", margin: -sizes.touchTarget / 2 },
});
