import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { createElement } from "react";
import { App } from "./App";
import { createDeviceServices } from "./services/device/createDeviceServices";
import { createFirebaseServices } from "./services/firebase/createFirebaseServices";
import { createPhoneFirebaseClients } from "./services/firebase/createPhoneFirebaseClients";
import { readFirebaseConfig } from "./services/firebase/firebaseConfig";

const deviceServices = createDeviceServices();
const clients = createPhoneFirebaseClients(
	initializeApp(readFirebaseConfig()),
	deviceServices.storage,
);
const services = { ...deviceServices, ...createFirebaseServices(clients) };

registerRootComponent(() => createElement(App, { services }));
