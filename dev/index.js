import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { createElement } from "react";
import { App } from "../App";
import { createDeviceServices } from "../services/device/createDeviceServices";
import { createFirebaseServices } from "../services/firebase/createFirebaseServices";
import { createPhoneFirebaseClients } from "../services/firebase/createPhoneFirebaseClients";
import { connectEmulators, getEmulatorOptions } from "./emulators/connectEmulators.js";
import { DEV_SUITE } from "./emulators/suites.js";

const deviceServices = createDeviceServices();
const clients = createPhoneFirebaseClients(
	initializeApp(getEmulatorOptions(DEV_SUITE)),
	deviceServices.storage,
);
connectEmulators(clients, DEV_SUITE, process.env.EXPO_PUBLIC_EMULATOR_HOST);
const services = { ...deviceServices, ...createFirebaseServices(clients) };

registerRootComponent(() => createElement(App, { services }));
