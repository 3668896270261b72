import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from "firebase/auth";
import { runRequest } from "../errors";

export function createAuthService(auth) {
	return {
		/** Calls `listener` with the uid or null: once the stored sign-in is restored, then on change. */
		observeUid(listener) {
			return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
		},

		/** Resolves to the uid. */
		async signInWithEmail(email, password) {
			const { user } = await runRequest(() => signInWithEmailAndPassword(auth, email, password));
			return user.uid;
		},

		/** Resolves to the `role` claim of the ID token, or null. */
		async getRoleClaim({ shouldRefresh }) {
			const token = await runRequest(() => auth.currentUser.getIdTokenResult(shouldRefresh));
			return token.claims.role ?? null;
		},

		signOut() {
			return signOut(auth);
		},
	};
}
