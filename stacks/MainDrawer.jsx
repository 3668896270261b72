import { createDrawerNavigator } from "@react-navigation/drawer";
import { DrawerContent } from "../components/navigation/DrawerContent";
import { colors, sizes } from "../constants/tokens";
import { MainTabs } from "./MainTabs";

const Drawer = createDrawerNavigator();

const DRAWER_OPTIONS = {
	headerShown: false,
	drawerType: "front",
	// The left edge belongs to the back gesture.
	swipeEdgeWidth: 0,
	overlayColor: colors.scrim,
	drawerStyle: { width: sizes.drawer, backgroundColor: colors.navy },
};

export function MainDrawer() {
	return (
		<Drawer.Navigator
			screenOptions={DRAWER_OPTIONS}
			drawerContent={(drawerProps) => <DrawerContent {...drawerProps} />}
		>
			<Drawer.Screen name="Tabs" component={MainTabs} />
		</Drawer.Navigator>
	);
}
