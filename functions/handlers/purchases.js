export function createPurchaseFunctions() {
	return {};
}
