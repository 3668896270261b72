import { colors } from "./tokens";

// The boundary map's shapes, as props of react-native-maps' Polygon and Polyline.

export const MAP_SHAPE_STYLES = {
	valid: { strokeColor: colors.mapBoundary, fillColor: colors.mapBoundaryFill, strokeWidth: 3 },
	invalid: { strokeColor: colors.onDark, fillColor: colors.mapInvalidFill, strokeWidth: 2 },
	crossingEdge: { strokeColor: colors.mapInvalid, strokeWidth: 5 },
	neighbor: {
		strokeColor: colors.mapNeighbor,
		fillColor: colors.mapNeighborFill,
		strokeWidth: 1.5,
	},
};
