import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import MapView, { Marker, Polygon, Polyline } from "react-native-maps";
import { MAP_SHAPE_STYLES } from "../../constants/mapStyles";
import { getLongitudeScale } from "../../utils/mapViewport";
import { CornerHandle } from "./CornerHandle";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToCoordinate({ lat, lon }) {
	return { latitude: lat, longitude: lon };
}

function convertToPoint({ latitude, longitude }) {
	return { lat: latitude, lon: longitude };
}

function convertToRegion({ center, latSpan }) {
	return {
		...convertToCoordinate(center),
		latitudeDelta: latSpan,
		longitudeDelta: latSpan / getLongitudeScale(center.lat),
	};
}

// The scale comes from the width, because the platforms differ on whether a region excludes padding.
function convertToViewport(region, width) {
	const latSpan = region.longitudeDelta * getLongitudeScale(region.latitude);
	return { center: convertToPoint(region), latSpan, width, height: width };
}

/**
 * The satellite map of the boundary editor. It fills its parent, which is as wide as the window, and
 * extends `bottomOverlap` below it.
 *
 * - `camera`: `{ center, latSpan }`, the square to show. The map moves to each new object.
 * - `corners` position the markers and `outline` the polygon. They differ during a drag, when the
 *   native map owns the marker's position.
 * - `onTap(point, viewport)` also fires for a tap on a corner on iOS.
 * - `neighbors`: the fields to draw for reference, read once.
 * - `onCornerPress(index)`, `onCornerDrag(index, point)` and `onCornerDrop(index, point)`.
 */
export function BoundaryMap({
	camera,
	corners,
	outline,
	selectedIndex,
	crossingEdges,
	isInvalid,
	neighbors,
	areRoadsShown,
	isPositionShown,
	bottomOverlap,
	onTap,
	...cornerHandlers
}) {
	const { width } = useWindowDimensions();
	const [initialCamera] = useState(camera);
	const [initialNeighbors] = useState(neighbors);
	const [isReady, setIsReady] = useState(false);
	const mapRef = useRef(null);
	const regionRef = useRef(convertToRegion(camera));

	useEffect(() => {
		// The native map ignores a command that arrives before it is ready.
		if (!isReady || camera === initialCamera) return;
		regionRef.current = convertToRegion(camera);
		mapRef.current.animateToRegion(regionRef.current);
	}, [camera, initialCamera, isReady]);

	function handlePress({ nativeEvent }) {
		onTap(convertToPoint(nativeEvent.coordinate), convertToViewport(regionRef.current, width));
	}

	function handleRegionChange(region) {
		regionRef.current = region;
	}

	// On Android, a child inserted before another overwrites it in the native list, and a later removal
	// leaves a stale shape or throws (react-native-maps issue 5977). So children are only appended: the
	// neighbors are constant, markers are keyed by index, and the shapes remount with the corner count.
	return (
		<MapView
			ref={mapRef}
			testID="boundary-map"
			accessibilityLabel="Satellite map"
			mapType={areRoadsShown ? "hybrid" : "satellite"}
			initialRegion={convertToRegion(initialCamera)}
			// Keeps the provider's logo and legal link above whatever overlaps the map.
			mapPadding={{ top: 0, right: 0, bottom: bottomOverlap, left: 0 }}
			showsUserLocation={isPositionShown}
			showsMyLocationButton={false}
			toolbarEnabled={false}
			moveOnMarkerPress={false}
			rotateEnabled={false}
			pitchEnabled={false}
			onMapReady={() => setIsReady(true)}
			onRegionChangeComplete={handleRegionChange}
			onPress={handlePress}
			style={[StyleSheet.absoluteFill, { bottom: -bottomOverlap }]}
		>
			<NeighborPolygons neighbors={initialNeighbors} />
			{corners.map((corner, index) => (
				<CornerMarker
					key={index}
					index={index}
					corner={corner}
					isSelected={index === selectedIndex}
					{...cornerHandlers}
				/>
			))}
			<OutlineShapes
				key={corners.length}
				outline={outline}
				crossingEdges={crossingEdges}
				isInvalid={isInvalid}
			/>
		</MapView>
	);
}

function OutlineShapes({ outline, crossingEdges, isInvalid }) {
	if (outline.length < 2) return null;
	const Shape = outline.length === 2 ? Polyline : Polygon;
	const shapeStyle = isInvalid ? MAP_SHAPE_STYLES.invalid : MAP_SHAPE_STYLES.valid;
	return (
		<>
			<Shape coordinates={outline.map(convertToCoordinate)} zIndex={1} {...shapeStyle} />
			{crossingEdges.map((edge, index) => (
				<Polyline
					key={index}
					coordinates={edge.map(convertToCoordinate)}
					zIndex={2}
					{...MAP_SHAPE_STYLES.crossingEdge}
				/>
			))}
		</>
	);
}

const NeighborPolygons = memo(function NeighborPolygons({ neighbors }) {
	return neighbors.map(({ id, boundary }) => (
		<Polygon
			key={id}
			coordinates={boundary.map(convertToCoordinate)}
			{...MAP_SHAPE_STYLES.neighbor}
		/>
	));
});

const CornerMarker = memo(function CornerMarker({
	index,
	corner,
	isSelected,
	onCornerPress,
	onCornerDrag,
	onCornerDrop,
}) {
	const markerRef = useRef(null);
	const wasSelectedRef = useRef(isSelected);

	useEffect(() => {
		// Android shows a bitmap of the marker's view, which a change of style does not refresh.
		if (isSelected !== wasSelectedRef.current) markerRef.current.redraw();
		wasSelectedRef.current = isSelected;
	}, [isSelected]);

	return (
		<Marker
			ref={markerRef}
			accessibilityLabel={`Corner ${index + 1}`}
			coordinate={convertToCoordinate(corner)}
			anchor={CENTER_ANCHOR}
			draggable
			// Apple Maps otherwise needs a tap on the marker before it can be dragged.
			isPreselected
			stopPropagation
			onPress={() => onCornerPress(index)}
			onDrag={({ nativeEvent }) => onCornerDrag(index, convertToPoint(nativeEvent.coordinate))}
			onDragEnd={({ nativeEvent }) => onCornerDrop(index, convertToPoint(nativeEvent.coordinate))}
		>
			<CornerHandle isSelected={isSelected} />
		</Marker>
	);
});
