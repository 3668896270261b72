export function BoundaryMap() {
	return null;
}
