export function createAccountFunctions() {
	return {};
}
