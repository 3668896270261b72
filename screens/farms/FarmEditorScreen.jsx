import { valibotResolver } from "@hookform/resolvers/valibot";
import { farmDetailsSchema } from "@levee/domain";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { DeletedFarmScreen } from "../../components/farms/DeletedFarmScreen";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { TextField } from "../../components/ui/TextField";
import { useAction } from "../../hooks/useAction";
import { useFinishForm } from "../../hooks/useFinishForm";
import { addFarm, renameFarm } from "../../store/farms/farmThunks";
import { selectRecord } from "../../store/records/recordsSelectors";
import { openTab } from "../../utils/navigation";

/**
 * Renames the farm `route.params.farmId`, or adds one. A new farm then opens, unless
 * `route.params.shouldReturn` is set.
 */
export function FarmEditorScreen({ navigation, route }) {
	const { farmId, shouldReturn = false } = route.params ?? {};
	const dispatch = useDispatch();
	const farm = useSelector((state) => selectRecord(state, "farms", farmId));
	const { control, handleSubmit, formState } = useForm({
		mode: "onTouched",
		defaultValues: { name: farm?.name ?? "" },
		resolver: valibotResolver(farmDetailsSchema),
	});
	const finishForm = useFinishForm(formState.isDirty);

	async function saveNewFarm({ name }) {
		const newFarmId = await dispatch(addFarm(name));
		finishForm(`${name} added`);
		if (!shouldReturn) openTab(navigation, "Farms", "FarmDetail", { farmId: newFarmId });
	}

	async function saveName({ name }) {
		if (name !== farm.name) await dispatch(renameFarm(farmId, name));
		finishForm(`${name} saved`);
	}

	const save = useAction(() => handleSubmit(farmId ? saveName : saveNewFarm)());

	if (farmId && !farm) return <DeletedFarmScreen />;
	const footer = (
		<>
			<ErrorBanner message={save.errorMessage} />
			<Button label="Save farm" isBusy={save.isRunning} onPress={save.run} />
		</>
	);
	return (
		<Screen footer={footer}>
			<ScreenHeader
				leading="close"
				title={farm ? "Rename farm" : "New farm"}
				subtitle={farm?.name}
			/>
			<ScrollPage>
				<FormCard>
					<TextField
						control={control}
						name="name"
						label="Farm name"
						hint="A group of fields: a place, a landlord or an FSA farm number."
						autoFocus
						autoCapitalize="words"
						autoComplete="off"
						onSubmitEditing={save.run}
					/>
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
