import {
	createUserWithEmailAndPassword,
	EmailAuthProvider,
	linkWithCredential,
	onAuthStateChanged,
	reauthenticateWithCredential,
	reload,
	sendEmailVerification,
	sendPasswordResetEmail,
	signInWithCustomToken,
	signInWithEmailAndPassword,
	signOut,
	verifyBeforeUpdateEmail,
} from "firebase/auth";
import { runRequest, ServiceError } from "../errors";

/** Production reports wrong credentials with the first code, and the emulator with the others. */
export const WRONG_CREDENTIAL_CODES = ["invalid-credential", "wrong-password", "user-not-found"];

export function createAuthService(auth) {
	/** Runs `request(user)` once the stored sign-in is restored. */
	function runUserRequest(request) {
		return runRequest(async () => {
			await auth.authStateReady();
			if (!auth.currentUser) throw new ServiceError("signedOut", "auth.currentUser is null");
			return request(auth.currentUser);
		});
	}

	async function runSignIn(request) {
		const { user } = await runRequest(request);
		return user.uid;
	}

	return {
		/** Calls `listener` with the uid or null: once the stored sign-in is restored, then on change. */
		observeUid(listener) {
			return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
		},

		/** Resolves to the uid. */
		signInWithEmail(email, password) {
			return runSignIn(() => signInWithEmailAndPassword(auth, email, password));
		},

		/** Resolves to the uid. */
		signInWithToken(customToken) {
			return runSignIn(() => signInWithCustomToken(auth, customToken));
		},

		/** Creates a sign-in, with no profile yet, and resolves to its uid. */
		createEmailUser(email, password) {
			return runSignIn(() => createUserWithEmailAndPassword(auth, email, password));
		},

		/** Resolves to the `role` claim of the ID token, or null. */
		async getRoleClaim({ shouldRefresh }) {
			const token = await runUserRequest((user) => user.getIdTokenResult(shouldRefresh));
			return token.claims.role ?? null;
		},

		/** Resolves to `{ email, isEmailVerified, verifiedPhone }`. Only a refresh makes a request. */
		getSignInDetails({ shouldRefresh }) {
			return runUserRequest(async (user) => {
				if (shouldRefresh) await reload(user);
				const { email, emailVerified, phoneNumber } = user;
				return { email, isEmailVerified: emailVerified, verifiedPhone: phoneNumber };
			});
		},

		/** Resolves for an unknown `email` too, so that it reveals no account. */
		async sendPasswordReset(email) {
			try {
				await runRequest(() => sendPasswordResetEmail(auth, email));
			} catch (error) {
				if (error.code !== "user-not-found") throw error;
			}
		},

		sendVerificationLink() {
			return runUserRequest((user) => sendEmailVerification(user));
		},

		/** Sends a link to `newEmail`. The address changes, and every sign-in ends, when it is opened. */
		requestEmailChange(newEmail, password) {
			return runUserRequest(async (user) => {
				await reauthenticateWithCredential(
					user,
					EmailAuthProvider.credential(user.email, password),
				);
				await verifyBeforeUpdateEmail(user, newEmail);
			});
		},

		/** Adds e-mail sign-in to an account that has only a phone number. */
		addEmail(email, password) {
			return runUserRequest((user) =>
				linkWithCredential(user, EmailAuthProvider.credential(email, password)),
			);
		},

		signOut() {
			return signOut(auth);
		},
	};
}
