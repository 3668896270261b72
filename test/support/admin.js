import { createEmulatorAdmin } from "../../dev/emulators/emulatorAdmin.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";

/** Test files share the emulators, so each test creates its own accounts. */
export const admin = createEmulatorAdmin(TEST_SUITE);
