import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const calibrationRoutes = { root: { Calibration: ScaffoldScreen } };
