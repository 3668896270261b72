import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { BackHandler, Linking, TextInput } from "react-native";
import { BoundaryMap } from "./BoundaryMap";
import { DatePicker } from "./DatePicker";
import { locationService } from "./locationService";
import { networkService } from "./networkService";
import { notificationService } from "./notificationService";
import { pdfService } from "./pdfService";

/** The phone's own services and native views. */
export function createDeviceServices() {
	return {
		storage: AsyncStorage,
		network: networkService,
		location: locationService,
		notifications: notificationService,
		pdf: pdfService,
		getNowMs: Date.now,
		createId: randomUUID,
		openSystemSettings: () => Linking.openSettings(),
		addBackListener: (listener) => BackHandler.addEventListener("hardwareBackPress", listener),
		getFocusedInput: () => TextInput.State.currentlyFocusedInput(),
		views: { BoundaryMap, DatePicker, SheetTextInput: BottomSheetTextInput },
	};
}
