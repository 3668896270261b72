import { defineCallable } from "../callable.js";

export function createSyncFunctions({ db, getNowMs }) {
	return {
		getServerTime: defineCallable({ db, access: "signedIn" }, () => ({ nowMs: getNowMs() })),
	};
}
