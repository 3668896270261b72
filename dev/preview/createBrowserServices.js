import AsyncStorage from "@react-native-async-storage/async-storage";
import { TextInput } from "react-native";
import { createFakeLocation } from "../fakes/fakeLocation.js";
import { createFakeNotifications } from "../fakes/fakeNotifications.js";
import { PreviewBoundaryMap } from "./PreviewBoundaryMap";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { previewPdf } from "./previewPdf";

const network = {
	observeOnline(listener) {
		const controller = new AbortController();
		const reportOnline = () => listener(navigator.onLine);
		window.addEventListener("online", reportOnline, { signal: controller.signal });
		window.addEventListener("offline", reportOnline, { signal: controller.signal });
		reportOnline();
		return () => controller.abort();
	},
};

/**
 * Browser stand-ins for the phone's services. `settings` is read on every use: `clockOffsetMs`,
 * and the settings of the location and notification fakes.
 */
export function createBrowserServices(settings) {
	return {
		storage: AsyncStorage,
		network,
		location: createFakeLocation(settings),
		notifications: createFakeNotifications(settings),
		pdf: previewPdf,
		getNowMs: () => Date.now() + (settings.clockOffsetMs ?? 0),
		createId: () => crypto.randomUUID(),
		openSystemSettings: () => window.alert("On a phone, this opens Levee's system settings."),
		addBackListener: () => ({ remove() {} }),
		getFocusedInput: () => null,
		views: {
			BoundaryMap: PreviewBoundaryMap,
			DatePicker: PreviewDatePicker,
			SheetTextInput: TextInput,
		},
	};
}
