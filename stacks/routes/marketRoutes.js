import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const marketRoutes = { tab: { Markets: ScaffoldScreen }, staff: {} };
