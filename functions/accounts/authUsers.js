/** Resolves to the result of `request`, a call to Firebase Auth, or to null for an unknown user. */
export async function ignoreUnknownUser(request) {
	try {
		return await request;
	} catch (error) {
		if (error.code === "auth/user-not-found") return null;
		throw error;
	}
}
