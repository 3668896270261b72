export function createMarketFunctions() {
	return {};
}
