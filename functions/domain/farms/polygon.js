// Plane geometry on vertices, `{ x, y }`. Edge `index` runs from vertex `index` to the next one.

/** Returns twice the signed area of the triangle: positive when it runs counterclockwise. */
function calculateCrossProduct(origin, first, second) {
	return (
		(first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
	);
}

function createEdge(start, end) {
	return {
		start,
		end,
		minX: Math.min(start.x, end.x),
		maxX: Math.max(start.x, end.x),
		minY: Math.min(start.y, end.y),
		maxY: Math.max(start.y, end.y),
	};
}

function doesEdgeReachLine(edge, line) {
	const startSide = Math.sign(calculateCrossProduct(line.start, line.end, edge.start));
	const endSide = Math.sign(calculateCrossProduct(line.start, line.end, edge.end));
	return startSide * endSide <= 0;
}

function doEdgesIntersect(first, second) {
	const doBoundsOverlap =
		first.maxX >= second.minX &&
		second.maxX >= first.minX &&
		first.maxY >= second.minY &&
		second.maxY >= first.minY;
	return doBoundsOverlap && doesEdgeReachLine(first, second) && doesEdgeReachLine(second, first);
}

/** Returns the indexes of the edges that cross or touch an edge not adjacent to them. */
export function findIntersectingEdges(vertices) {
	const edges = vertices.map((vertex, index) =>
		createEdge(vertex, vertices[(index + 1) % vertices.length]),
	);
	const indexes = new Set();
	for (let first = 0; first < edges.length; first += 1) {
		// The last edge is adjacent to the first.
		const endIndex = first === 0 ? edges.length - 1 : edges.length;
		for (let second = first + 2; second < endIndex; second += 1) {
			if (doEdgesIntersect(edges[first], edges[second])) indexes.add(first).add(second);
		}
	}
	return [...indexes];
}

/** The first two `vertices` must differ. */
export function isCollinear(vertices) {
	return vertices.every((vertex) => calculateCrossProduct(vertices[0], vertices[1], vertex) === 0);
}

/** Returns the area centroid. The polygon must have an area and no intersecting edges. */
export function calculateCentroid(vertices) {
	const [origin] = vertices;
	const sum = { weight: 0, x: 0, y: 0 };
	for (let index = 1; index < vertices.length - 1; index += 1) {
		const [first, second] = [vertices[index], vertices[index + 1]];
		const weight = calculateCrossProduct(origin, first, second);
		sum.weight += weight;
		sum.x += (weight * (origin.x + first.x + second.x)) / 3;
		sum.y += (weight * (origin.y + first.y + second.y)) / 3;
	}
	return { x: sum.x / sum.weight, y: sum.y / sum.weight };
}
