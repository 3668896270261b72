import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const weatherRoutes = { tab: { Weather: ScaffoldScreen } };
