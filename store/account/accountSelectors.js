export function selectProfile(state) {
	return state.account.profile;
}

export function selectUnits(state) {
	return selectProfile(state)?.units ?? "imperial";
}

export function selectIsStaff(state) {
	return state.account.roleClaim === "staff" && selectProfile(state)?.role === "staff";
}
