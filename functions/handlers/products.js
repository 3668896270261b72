export function createProductFunctions() {
	return {};
}
