export function PreviewBoundaryMap() {
	return null;
}
