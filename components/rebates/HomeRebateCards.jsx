export function HomeRebateCards() {
	return null;
}
