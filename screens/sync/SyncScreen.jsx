import { useSelector } from "react-redux";
import { UnsentEditCard } from "../../components/sync/UnsentEditCard";
import { useSyncSummary } from "../../components/sync/useSyncSummary";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import { EDITABLE_COLLECTION_NAMES } from "../../store/records/collections";
import { selectUnsentEdits } from "../../store/records/recordsSelectors";

export function SyncScreen() {
	const source = useCollections(EDITABLE_COLLECTION_NAMES);
	const unsentEdits = useSelector(selectUnsentEdits);
	const { label } = useSyncSummary();

	return (
		<Screen>
			<ScreenHeader title="Sync" subtitle={label} />
			<ListPage
				// Unsent edits are on the phone, so they show even before a first pull.
				source={{ ...source, hasCopy: true }}
				offlineMessage="Changes are sent when you have signal."
				data={unsentEdits}
				keyExtractor={({ record }) => record.id}
				renderItem={({ item }) => <UnsentEditCard {...item} />}
				empty={
					<EmptyState
						icon="cloud-check-outline"
						tone="good"
						title="Nothing waiting"
						message="Every farm, field, drill and run saved on this phone has been sent."
					/>
				}
			/>
		</Screen>
	);
}
