import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";
import { useSelector } from "react-redux";
import { FarmCard } from "../../components/farms/FarmCard";
import { FieldStats } from "../../components/farms/FieldStats";
import { ReorderableCardList } from "../../components/farms/ReorderableCardList";
import { useFarmActions } from "../../components/farms/useFarmActions";
import { OFFLINE_MESSAGE, useFarmSource } from "../../components/farms/useFarmSource";
import { RejectedEditsBanner } from "../../components/sync/RejectedEditsBanner";
import { AppText } from "../../components/ui/AppText";
import { EmptyState } from "../../components/ui/EmptyState";
import { FloatingButton } from "../../components/ui/FloatingButton";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { selectUnits } from "../../store/account/accountSelectors";
import {
	selectActiveFields,
	selectArchivedFields,
	selectFarmGroups,
} from "../../store/farms/farmSelectors";
import { formatCount } from "../../utils/numberFormat";

export function FarmsScreen({ navigation }) {
	const source = useFarmSource();
	const units = useSelector(selectUnits);
	const storedGroups = useSelector(selectFarmGroups);
	const activeFields = useSelector(selectActiveFields);
	const archivedCount = useSelector((state) => selectArchivedFields(state).length);
	const { saveMove } = useFarmActions();
	// Holds a dropped card in its new position until the store has the new order.
	const [droppedGroups, setDroppedGroups] = useState(null);

	const groups = droppedGroups ?? storedGroups;
	const hasFarms = source.hasCopy && groups.length > 0;
	// A farm can be added before the first load, which may be impossible without signal.
	const hasAddButton = hasFarms || (!source.hasCopy && !source.isLoading);
	const openFarmEditor = () => navigation.navigate("FarmEditor");

	async function handleReorder({ from, to }) {
		setDroppedGroups(reorderItems(groups, from, to));
		await saveMove(groups[from].farm, to);
		setDroppedGroups(null);
	}

	const header = (
		<>
			<RejectedEditsBanner />
			{hasFarms || archivedCount > 0 ? (
				<FieldStats
					fields={activeFields}
					archivedCount={archivedCount}
					units={units}
					onOpenArchived={() => navigation.navigate("ArchivedFields")}
				/>
			) : null}
		</>
	);

	return (
		<Screen>
			<ScreenHeader
				leading="menu"
				title="Farms"
				subtitle={hasFarms ? formatCount(groups.length, "farm") : undefined}
			/>
			<ListPage
				List={ReorderableCardList}
				source={source}
				offlineMessage={OFFLINE_MESSAGE}
				hasFloatingButton={hasAddButton}
				data={groups}
				keyExtractor={({ farm }) => farm.id}
				renderItem={({ item, index }) => (
					<FarmCard group={item} index={index} farmCount={groups.length} units={units} />
				)}
				onReorder={handleReorder}
				header={header}
				footer={
					groups.length > 1 ? (
						<AppText variant="secondary" isCentered>
							Hold a farm and drag to reorder.
						</AppText>
					) : null
				}
				empty={
					<EmptyState
						icon="barn"
						title="No farms yet"
						message="Add a farm and its fields to see when to spray each one."
						actionLabel="Add your first farm"
						actionIcon="plus"
						onAction={openFarmEditor}
					/>
				}
			/>
			{hasAddButton ? <FloatingButton label="Add farm" onPress={openFarmEditor} /> : null}
		</Screen>
	);
}
