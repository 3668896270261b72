import { AllFieldsScreen } from "../../screens/weather/AllFieldsScreen";
import { WeatherScreen } from "../../screens/weather/WeatherScreen";

export const weatherRoutes = { tab: { Weather: WeatherScreen, AllFields: AllFieldsScreen } };
