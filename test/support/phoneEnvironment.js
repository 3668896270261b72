const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { stripVTControlCharacters } = require("node:util");

/** Keeps Node's fetch, which jest-expo replaces with a stub, for phoneSetup to restore. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
	constructor(...args) {
		super(...args);
		this.global.nodeFetchGlobals = { fetch, Headers, Request, Response, AbortController };
	}

	/** Reduces the element tree in a failure message, thousands of lines long, to its text and labels. */
	handleTestEvent({ name, error }) {
		if (name !== "test_fn_failure" || !error?.message?.includes("<RNSScreen")) return;
		const removeMarkup = (text) =>
			stripVTControlCharacters(text)
				.replace(
					/^ +(<\/?\w+( \/)?>?|\/?>|[{}]+|"\w+": .*|(?!accessibilityLabel|aria-label|value)[\w-]+=.*|[^ -~]{2})\n/gm,
					"",
				)
				.replace(/\n {6,}/g, " | ");
		error.stack = removeMarkup(error.stack);
		error.message = removeMarkup(error.message);
	}
};
