import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { TabBar } from "../components/navigation/TabBar";
import { selectIsStaff } from "../store/account/accountSelectors";
import { selectFarms } from "../store/farms/farmSelectors";
import { TABS } from "./routes";
import { renderScreens, Stack, STACK_OPTIONS } from "./stack";

const Tabs = createBottomTabNavigator();

function selectLandingTab(state) {
	if (selectFarms(state).length > 0) return "HomeTab";
	return selectIsStaff(state) ? "StaffTab" : "FarmsTab";
}

export function MainTabs() {
	const isStaff = useSelector(selectIsStaff);
	const store = useStore();
	const [landingTab] = useState(() => selectLandingTab(store.getState()));
	const tabs = TABS.filter((tab) => isStaff || !tab.isStaffOnly);

	return (
		<Tabs.Navigator
			// A demotion removes the Staff tab, which must then not be the initial route.
			initialRouteName={landingTab === "StaffTab" && !isStaff ? undefined : landingTab}
			screenOptions={{ headerShown: false }}
			tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
		>
			{tabs.map(({ title, iconName, screens }) => (
				<Tabs.Screen key={title} name={`${title}Tab`} options={{ title, iconName }}>
					{() => (
						<Stack.Navigator screenOptions={STACK_OPTIONS}>
							{renderScreens(screens)}
						</Stack.Navigator>
					)}
				</Tabs.Screen>
			))}
		</Tabs.Navigator>
	);
}
