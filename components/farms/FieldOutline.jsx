export function FieldOutline() {
	return null;
}
