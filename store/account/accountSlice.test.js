import { buildProfile } from "../../dev/fixtures/profileFixtures";
import { selectProfile, selectUnits } from "./accountSelectors";
import {
	accountSlice,
	deletionFinished,
	profileReceived,
	settingsChanged,
	settingsSent,
} from "./accountSlice";

const PROFILE_RECEIVED = profileReceived({ profile: buildProfile("u1"), roleClaim: "grower" });

const applyActions = (actions) => ({ account: actions.reduce(accountSlice.reducer, undefined) });

test("a pending setting outranks a profile that arrives after it", () => {
	const state = applyActions([settingsChanged({ units: "metric" }), PROFILE_RECEIVED]);

	expect(selectUnits(state)).toBe("metric");
});

test("a setting that changes again while it is being sent stays pending", () => {
	const state = applyActions([
		PROFILE_RECEIVED,
		settingsChanged({ units: "metric", invoicesDue: false }),
		settingsChanged({ units: "imperial" }),
		settingsSent({ units: "metric", invoicesDue: false }),
	]);

	expect(state.account.pendingSettings).toEqual({ units: "imperial" });
});

test("a late profile does not reopen a deleted account", () => {
	const state = applyActions([PROFILE_RECEIVED, deletionFinished(), PROFILE_RECEIVED]);

	expect(selectProfile(state)).toBeNull();
});
