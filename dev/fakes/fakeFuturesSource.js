export function createFakeFuturesSource() {
	return {};
}
