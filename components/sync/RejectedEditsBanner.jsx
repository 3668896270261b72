import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectRejectedCount } from "../../store/sync/syncSelectors";
import { formatCount } from "../../utils/numberFormat";
import { Banner } from "../ui/Banner";

/** Leads to the screen where a rejected edit is retried or discarded. Renders nothing without one. */
export function RejectedEditsBanner() {
	const navigation = useNavigation();
	const rejectedCount = useSelector(selectRejectedCount);
	if (rejectedCount === 0) return null;
	return (
		<Banner
			tone="poor"
			icon="cloud-alert-outline"
			title={`${formatCount(rejectedCount, "change")} not accepted`}
			message="Still saved on this phone."
			actionLabel="Review"
			onAction={() => navigation.navigate("Sync")}
		/>
	);
}
