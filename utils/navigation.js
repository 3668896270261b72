/**
 * Opens a tab from any screen, closing the screens above the tabs. `screen` is a screen of that
 * tab's stack and defaults to its first, which has the tab's name.
 */
export function openTab(navigation, tabName, screen = tabName, params = undefined) {
	const tabParams = { screen, params, initial: screen === tabName, pop: true };
	navigation.navigate(
		"Main",
		{ screen: "Tabs", params: { screen: `${tabName}Tab`, params: tabParams } },
		{ pop: true },
	);
}
