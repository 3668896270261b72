export function HomeInvoicesCard() {
	return null;
}
