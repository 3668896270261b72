import { configure } from "@testing-library/react-native";
import { format } from "node:util";
import "./mapSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
// Test phones use the fake in dev/fakes; notificationService has its own test.
jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));

Object.assign(globalThis, globalThis.nodeFetchGlobals);
// Node's own json() returns arrays from outside Jest's sandbox, which fail the SDK's `instanceof`.
Response.prototype.json = async function parseJson() {
	return JSON.parse(await this.text());
};

// A cold start in the Functions emulator takes several seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Responses from the emulators update the app between a test's steps, outside act(). Any other
// console error fails the test.
const consoleErrors = [];
console.error = (...args) => {
	const message = format(...args);
	if (!/not wrapped in act|not configured to support act/.test(message))
		consoleErrors.push(message);
};

afterEach(() => {
	const messages = consoleErrors.splice(0);
	if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join("\n\n")}`);
});

// react-native-drawer-layout triggers this deprecation warning on import.
const printWarning = console.warn;
console.warn = (message, ...args) => {
	if (!/^InteractionManager has been deprecated/.test(message)) printWarning(message, ...args);
};
