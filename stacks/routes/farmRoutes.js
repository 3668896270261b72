import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const farmRoutes = { tab: { Farms: ScaffoldScreen }, root: { FieldEditor: ScaffoldScreen } };
