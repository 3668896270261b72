import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "./EmptyState";

/** Stands in for the content of a detail screen whose record does not exist. */
export function MissingRecordState({ icon, title, message }) {
	const navigation = useNavigation();
	return (
		<EmptyState
			icon={icon}
			title={title}
			message={message}
			actionLabel="Go back"
			onAction={() => navigation.goBack()}
		/>
	);
}
