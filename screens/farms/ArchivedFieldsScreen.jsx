import { useState } from "react";
import { useSelector } from "react-redux";
import { FarmPickerSheet } from "../../components/farms/FarmPickerSheet";
import { FieldCard } from "../../components/farms/FieldCard";
import { OFFLINE_MESSAGE, useFarmSource } from "../../components/farms/useFarmSource";
import { RejectedEditsBanner } from "../../components/sync/RejectedEditsBanner";
import { ActionSheet } from "../../components/ui/ActionSheet";
import { AppText } from "../../components/ui/AppText";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useToastedSave } from "../../hooks/useToastedSave";
import { selectUnits } from "../../store/account/accountSelectors";
import {
	selectArchivedFields,
	selectArchivedFieldsOfFarm,
	selectFarmGroups,
} from "../../store/farms/farmSelectors";
import { updateField } from "../../store/farms/farmThunks";

/** Lists the archived fields of the farm `route.params.farmId`, or of every farm without it. */
export function ArchivedFieldsScreen({ navigation, route }) {
	const farmId = route.params?.farmId;
	const source = useFarmSource();
	const save = useToastedSave();
	const units = useSelector(selectUnits);
	const groups = useSelector(selectFarmGroups);
	const fields = useSelector((state) =>
		farmId ? selectArchivedFieldsOfFarm(state, farmId) : selectArchivedFields(state),
	);
	const [restoringFieldId, setRestoringFieldId] = useState(null);

	const farmNames = new Map(groups.map(({ farm }) => [farm.id, farm.name]));
	const restoringField = fields.find((field) => field.id === restoringFieldId);
	const closeSheet = () => setRestoringFieldId(null);

	function describeOrigin(field) {
		return farmNames.has(field.farmId)
			? `From ${farmNames.get(field.farmId)}`
			: "From a deleted farm";
	}

	function restoreField(farm) {
		const changes = { farmId: farm.id, archived: false };
		save(
			updateField(restoringField.id, changes),
			`${restoringField.name} restored to ${farm.name}`,
		);
	}

	return (
		<Screen>
			<ScreenHeader
				title="Archived fields"
				subtitle={farmId ? farmNames.get(farmId) : "All farms"}
			/>
			<ListPage
				source={source}
				offlineMessage={OFFLINE_MESSAGE}
				data={fields}
				renderItem={({ item }) => (
					<FieldCard
						field={item}
						detail={describeOrigin(item)}
						units={units}
						onPress={setRestoringFieldId}
					/>
				)}
				header={
					<>
						<RejectedEditsBanner />
						{fields.length > 0 ? (
							<AppText variant="secondary">Tap a field to restore it to a farm.</AppText>
						) : null}
					</>
				}
				empty={
					<EmptyState
						icon="archive-outline"
						title="Nothing archived"
						message="Archive a field you no longer farm, and it is kept here to restore."
						actionLabel="Go back"
						onAction={() => navigation.goBack()}
					/>
				}
			/>
			{restoringField && groups.length > 0 ? (
				<FarmPickerSheet
					title={`Restore ${restoringField.name}`}
					subtitle="Choose the farm to put it in."
					groups={groups}
					onSelect={restoreField}
					onClose={closeSheet}
				/>
			) : null}
			{restoringField && groups.length === 0 ? (
				<ActionSheet
					title={`Restore ${restoringField.name}`}
					subtitle="It needs a farm to go in."
					actions={[
						{
							icon: "plus",
							label: "Add a farm",
							onPress: () => navigation.navigate("FarmEditor", { shouldReturn: true }),
						},
					]}
					onClose={closeSheet}
				/>
			) : null}
		</Screen>
	);
}
