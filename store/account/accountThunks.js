import { profileFailed, profileReceived } from "./accountSlice";

/** Reads the profile and the role claim. A failure is recorded in the store. */
export function syncProfile() {
	return (dispatch, getState, { auth, database, tasks, uid }) =>
		tasks.runCoalesced("profile", async () => {
			try {
				const profile = await database.getRecord("users", uid);
				let roleClaim = await auth.getRoleClaim({ shouldRefresh: false });
				if (profile && profile.role !== roleClaim) {
					roleClaim = await auth.getRoleClaim({ shouldRefresh: true });
				}
				dispatch(profileReceived({ profile, roleClaim }));
			} catch (error) {
				dispatch(profileFailed(error.code ?? "unknown"));
			}
		});
}
