import { StaffScreen } from "../../screens/staff/StaffScreen";

export const staffRoutes = { tab: { Staff: StaffScreen } };
