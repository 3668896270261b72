import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollPage } from "../ui/ScrollPage";

const KINDS = {
	farm: {
		title: "Farm",
		icon: "barn",
		message: "It was deleted. Any fields it had are in Archived fields.",
	},
	field: { title: "Field", icon: "sprout", message: "It is no longer on this phone." },
};

/** Replaces a screen whose record no longer exists. `kind` is "farm" or "field". */
export function MissingRecordScreen({ kind }) {
	const navigation = useNavigation();
	const { title, icon, message } = KINDS[kind];
	return (
		<Screen>
			<ScreenHeader title={title} />
			<ScrollPage>
				<EmptyState
					icon={icon}
					title={`This ${kind} is gone`}
					message={message}
					actionLabel="Go back"
					onAction={() => navigation.goBack()}
				/>
			</ScrollPage>
		</Screen>
	);
}
