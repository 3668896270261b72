import { HomeScreen } from "../../screens/home/HomeScreen";

export const homeRoutes = { tab: { Home: HomeScreen } };
