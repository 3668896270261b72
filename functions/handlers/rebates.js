export function createRebateFunctions() {
	return {};
}
