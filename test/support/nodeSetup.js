import { LOOPBACK_HOST, TEST_SUITE } from "../../dev/emulators/suites.js";

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${TEST_SUITE.ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${TEST_SUITE.ports.auth}`;
process.env.METADATA_SERVER_DETECTION = "none";
