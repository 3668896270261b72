import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const staffRoutes = { tab: { Staff: ScaffoldScreen } };
