import { normalizeSearchText } from "@levee/domain";
import { useState } from "react";
import { useSelector } from "react-redux";
import { DeletedFarmScreen } from "../../components/farms/DeletedFarmScreen";
import { formatCrop, formatPlanting } from "../../components/farms/farmFormat";
import { FarmPickerSheet } from "../../components/farms/FarmPickerSheet";
import { FieldCard } from "../../components/farms/FieldCard";
import { FieldMenu } from "../../components/farms/FieldMenu";
import { FieldStats } from "../../components/farms/FieldStats";
import { useFarmActions } from "../../components/farms/useFarmActions";
import { OFFLINE_MESSAGE, useFarmSource } from "../../components/farms/useFarmSource";
import { RejectedEditsBanner } from "../../components/sync/RejectedEditsBanner";
import { ActionSheet } from "../../components/ui/ActionSheet";
import { EmptyState } from "../../components/ui/EmptyState";
import { FloatingButton } from "../../components/ui/FloatingButton";
import { IconButton } from "../../components/ui/IconButton";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { SearchBar } from "../../components/ui/SearchBar";
import { useToday } from "../../hooks/useNow";
import { useToastedSave } from "../../hooks/useToastedSave";
import { selectUnits } from "../../store/account/accountSelectors";
import {
	selectArchivedFieldsOfFarm,
	selectFarmGroup,
	selectFarmGroups,
} from "../../store/farms/farmSelectors";
import { updateField } from "../../store/farms/farmThunks";

const MAX_FIELDS_WITHOUT_SEARCH = 8;

function filterFields(fields, searchText) {
	const searchTerm = normalizeSearchText(searchText);
	if (!searchTerm) return fields;
	return fields.filter((field) =>
		normalizeSearchText(`${field.name} ${formatCrop(field)}`).includes(searchTerm),
	);
}

export function FarmDetailScreen({ navigation, route }) {
	const { farmId } = route.params;
	const source = useFarmSource();
	const today = useToday();
	const save = useToastedSave();
	const units = useSelector(selectUnits);
	const groups = useSelector(selectFarmGroups);
	const group = useSelector((state) => selectFarmGroup(state, farmId));
	const archivedCount = useSelector((state) => selectArchivedFieldsOfFarm(state, farmId).length);
	const { getEditActions } = useFarmActions({ onDeleted: () => navigation.goBack() });
	const [searchText, setSearchText] = useState("");
	const [isFarmMenuOpen, setIsFarmMenuOpen] = useState(false);
	const [menuFieldId, setMenuFieldId] = useState(null);
	const [movingField, setMovingField] = useState(null);

	if (!group) return <DeletedFarmScreen />;
	const { farm, fields } = group;
	const hasFields = fields.length > 0;
	const matchingFields = filterFields(fields, searchText);
	// An empty state has its own button, which the floating one would cover.
	const hasAddButton = matchingFields.length > 0;
	const menuField = fields.find((field) => field.id === menuFieldId);
	const openFieldEditor = () => navigation.navigate("FieldEditor", { farmId });

	function moveField(targetFarm) {
		const message = `${movingField.name} moved to ${targetFarm.name}`;
		save(updateField(movingField.id, { farmId: targetFarm.id }), message);
	}

	const header = (
		<>
			<RejectedEditsBanner />
			{hasFields || archivedCount > 0 ? (
				<FieldStats
					fields={fields}
					archivedCount={archivedCount}
					units={units}
					onOpenArchived={() => navigation.navigate("ArchivedFields", { farmId })}
				/>
			) : null}
			{fields.length > MAX_FIELDS_WITHOUT_SEARCH || searchText ? (
				<SearchBar label="Search fields" value={searchText} onChange={setSearchText} />
			) : null}
		</>
	);
	const empty = hasFields ? (
		<EmptyState
			icon="magnify"
			title="No field matches"
			message="Search by field name, crop or variety."
			actionLabel="Show all fields"
			onAction={() => setSearchText("")}
		/>
	) : (
		<EmptyState
			icon="sprout"
			title="No fields yet"
			message="Draw a field on the map, or stand in it and use your location."
			actionLabel="Add field"
			actionIcon="plus"
			onAction={openFieldEditor}
		/>
	);

	return (
		<Screen>
			<ScreenHeader title={farm.name} subtitle="Farm">
				<IconButton
					icon="dots-horizontal"
					label="Farm options"
					onPress={() => setIsFarmMenuOpen(true)}
				/>
			</ScreenHeader>
			<ListPage
				source={source}
				offlineMessage={OFFLINE_MESSAGE}
				hasFloatingButton={hasAddButton}
				data={matchingFields}
				renderItem={({ item }) => (
					<FieldCard
						field={item}
						detail={item.plantingDate && formatPlanting(item.plantingDate, today)}
						units={units}
						onPress={setMenuFieldId}
					/>
				)}
				header={header}
				empty={empty}
			/>
			{hasAddButton ? <FloatingButton label="Add field" onPress={openFieldEditor} /> : null}
			{isFarmMenuOpen ? (
				<ActionSheet
					title={farm.name}
					actions={getEditActions(group)}
					onClose={() => setIsFarmMenuOpen(false)}
				/>
			) : null}
			{menuField ? (
				<FieldMenu
					field={menuField}
					onMove={() => setMovingField(menuField)}
					onClose={() => setMenuFieldId(null)}
				/>
			) : null}
			{movingField ? (
				<FarmPickerSheet
					title={`Move ${movingField.name}`}
					subtitle="Choose its new farm."
					groups={groups.filter((candidate) => candidate !== group)}
					onSelect={moveField}
					onClose={() => setMovingField(null)}
				/>
			) : null}
		</Screen>
	);
}
