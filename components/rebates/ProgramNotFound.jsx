import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../ui/EmptyState";

export function ProgramNotFound() {
	const navigation = useNavigation();
	return (
		<EmptyState
			icon="tag-off-outline"
			title="Program not found"
			message="This rebate program is not on this phone. Pull down to check again."
			actionLabel="Go back"
			onAction={() => navigation.goBack()}
		/>
	);
}
