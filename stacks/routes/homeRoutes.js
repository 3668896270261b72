import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const homeRoutes = { tab: { Home: ScaffoldScreen } };
