import { useState } from "react";
import { useSelector } from "react-redux";
import { AccountEffects } from "../components/account/AccountEffects";
import { ForecastRefresher } from "../components/weather/ForecastRefresher";
import { useAccountSync } from "../hooks/useAccountSync";
import { selectIsStaff, selectProfile } from "../store/account/accountSelectors";
import { selectHasCopy } from "../store/records/recordsSelectors";
import { selectIsOnline } from "../store/sync/syncSlice";
import { MainDrawer } from "./MainDrawer";
import { ROOT_SCREENS, STAFF_SCREENS } from "./routes";
import { accountRoutes } from "./routes/accountRoutes";
import { renderScreens, Stack, STACK_OPTIONS } from "./stack";

// The landing tab depends on whether the grower has farms, so the tabs wait for that answer.
function selectIsFarmLoadSettled(state) {
	return (
		selectHasCopy(state, "farms") ||
		Boolean(state.records.farms.pullErrorCode) ||
		!selectIsOnline(state)
	);
}

/** The navigator of a signed-in account. */
export function AccountStack() {
	useAccountSync();
	const hasProfile = useSelector((state) => selectProfile(state) !== null);
	const isStaff = useSelector(selectIsStaff);
	const isFarmLoadSettled = useSelector(selectIsFarmLoadSettled);
	const [hasFarmLoadSettled, setHasFarmLoadSettled] = useState(isFarmLoadSettled);
	if (isFarmLoadSettled && !hasFarmLoadSettled) setHasFarmLoadSettled(true);

	if (!hasProfile || !hasFarmLoadSettled) {
		return (
			<Stack.Navigator key="setup" screenOptions={STACK_OPTIONS}>
				{renderScreens(accountRoutes.setup)}
			</Stack.Navigator>
		);
	}
	return (
		<>
			<Stack.Navigator screenOptions={STACK_OPTIONS}>
				<Stack.Screen name="Main" component={MainDrawer} />
				{renderScreens(ROOT_SCREENS)}
				{isStaff ? renderScreens(STAFF_SCREENS) : null}
			</Stack.Navigator>
			<ForecastRefresher />
			<AccountEffects />
		</>
	);
}
