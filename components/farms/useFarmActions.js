import { useNavigation } from "@react-navigation/native";
import { useToastedSave } from "../../hooks/useToastedSave";
import { deleteFarm, moveFarm } from "../../store/farms/farmThunks";
import { useConfirm } from "../ui/ConfirmProvider";
import { formatFieldCount } from "./farmFormat";

function describeDeletion(fieldCount) {
	if (fieldCount === 0) return "The farm is removed from all your phones.";
	return `Its ${formatFieldCount(fieldCount)} will be archived. You can restore archived fields into another farm.`;
}

/** Returns the functions that build a farm's ActionSheet actions, and the move that they share. */
export function useFarmActions({ onDeleted } = {}) {
	const navigation = useNavigation();
	const confirm = useConfirm();
	const save = useToastedSave();

	async function confirmDeletion({ farm, fields }) {
		const isConfirmed = await confirm({
			title: `Delete ${farm.name}?`,
			message: describeDeletion(fields.length),
			confirmLabel: "Delete farm",
			isDestructive: true,
		});
		if (isConfirmed && (await save(deleteFarm(farm.id), `${farm.name} deleted`))) onDeleted?.();
	}

	function saveMove(farm, toIndex) {
		return save(moveFarm(farm.id, toIndex), `${farm.name} moved to position ${toIndex + 1}`);
	}

	function getMoveActions(farm, index, farmCount) {
		return [
			{ icon: "arrow-up", label: "Move up", toIndex: index - 1 },
			{ icon: "arrow-down", label: "Move down", toIndex: index + 1 },
		]
			.filter(({ toIndex }) => toIndex >= 0 && toIndex < farmCount)
			.map(({ toIndex, ...action }) => ({ ...action, onPress: () => saveMove(farm, toIndex) }));
	}

	function getEditActions(group) {
		return [
			{
				icon: "pencil-outline",
				label: "Rename",
				onPress: () => navigation.navigate("FarmEditor", { farmId: group.farm.id }),
			},
			{
				icon: "trash-can-outline",
				label: "Delete",
				isDestructive: true,
				onPress: () => confirmDeletion(group),
			},
		];
	}

	return { saveMove, getMoveActions, getEditActions };
}
