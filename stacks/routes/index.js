import { SyncScreen } from "../../screens/sync/SyncScreen";
import { accountRoutes } from "./accountRoutes";
import { calibrationRoutes } from "./calibrationRoutes";
import { farmRoutes } from "./farmRoutes";
import { homeRoutes } from "./homeRoutes";
import { marketRoutes } from "./marketRoutes";
import { purchaseRoutes } from "./purchaseRoutes";
import { rebateRoutes } from "./rebateRoutes";
import { staffRoutes } from "./staffRoutes";
import { weatherRoutes } from "./weatherRoutes";

// Each feature lists its screens by route name. `tab` is the stack of its tab, first screen first;
// `root` opens above the tabs; `staff` does too, and exists only for that role.

export const TABS = [
	{ title: "Home", iconName: "home-variant", screens: homeRoutes.tab },
	{ title: "Weather", iconName: "weather-partly-cloudy", screens: weatherRoutes.tab },
	{ title: "Farms", iconName: "sprout", screens: farmRoutes.tab },
	{ title: "Markets", iconName: "chart-line", screens: marketRoutes.tab },
	{ title: "Purchases", iconName: "receipt-text", screens: purchaseRoutes.tab },
	{
		title: "Staff",
		iconName: "badge-account-horizontal",
		screens: staffRoutes.tab,
		isStaffOnly: true,
	},
];

export const ROOT_SCREENS = {
	...accountRoutes.root,
	...calibrationRoutes.root,
	...farmRoutes.root,
	...purchaseRoutes.root,
	...rebateRoutes.root,
	Sync: SyncScreen,
};

export const STAFF_SCREENS = {
	...marketRoutes.staff,
	...purchaseRoutes.staff,
	...rebateRoutes.staff,
};
