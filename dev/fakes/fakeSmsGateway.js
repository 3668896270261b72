export function createFakeSmsGateway() {
	return {};
}
