import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { browserLocalPersistence } from "firebase/auth";
import { createElement } from "react";
import { App } from "../../App";
import {
	createFirebaseClients,
	createFirebaseServices,
} from "../../services/firebase/createFirebaseServices";
import { connectEmulators, getEmulatorOptions } from "../emulators/connectEmulators.js";
import { DEV_SUITE } from "../emulators/suites.js";
import { createBrowserServices } from "./createBrowserServices";

// `?options=` is JSON: `login`, `{ email, password }`, and the settings of createBrowserServices.
const { login, ...settings } = JSON.parse(
	new URLSearchParams(location.search).get("options") ?? "{}",
);

const clients = createFirebaseClients(
	initializeApp(getEmulatorOptions(DEV_SUITE)),
	browserLocalPersistence,
);
connectEmulators(clients, DEV_SUITE);
const services = { ...createBrowserServices(settings), ...createFirebaseServices(clients) };

// A screenshot scenario changes a setting or a service through this.
window.leveePreview = { settings, services };

async function startApp() {
	if (login) await services.auth.signInWithEmail(login.email, login.password);
	registerRootComponent(() => createElement(App, { services }));
}

startApp();
