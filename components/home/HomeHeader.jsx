import { useNow } from "../../hooks/useNow";
import { formatCalendarDate, getPhoneDate } from "../../utils/dateFormat";
import { ScreenHeader } from "../ui/ScreenHeader";
import { getGreeting } from "./greeting";

export function HomeHeader() {
	const nowMs = useNow();
	return (
		<ScreenHeader
			leading="menu"
			title={getGreeting(nowMs)}
			subtitle={formatCalendarDate(getPhoneDate(nowMs), "EEEE, MMMM d")}
		/>
	);
}
