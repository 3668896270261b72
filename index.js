import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { createElement } from "react";
import { App } from "./App";
import { createDeviceServices } from "./services/device/createDeviceServices";
import { createFirebaseServices } from "./services/firebase/createFirebaseServices";
import { createPhoneFirebaseClients } from "./services/firebase/createPhoneFirebaseClients";

// app.config.js stops the build when one of these is missing.
const firebaseApp = initializeApp({
	apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
	projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
	appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});
const deviceServices = createDeviceServices();
const clients = createPhoneFirebaseClients(firebaseApp, deviceServices.storage);
const services = { ...deviceServices, ...createFirebaseServices(clients) };

registerRootComponent(() => createElement(App, { services }));
