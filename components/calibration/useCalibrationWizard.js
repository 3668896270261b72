import { valibotResolver } from "@hookform/resolvers/valibot";
import { pickDrillMeasurements } from "@levee/domain";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import * as v from "valibot";
import { selectUnits } from "../../store/account/accountSelectors";
import { saveCalibrationRun, saveDrill } from "../../store/calibration/calibrationThunks";
import { selectRecord } from "../../store/records/recordsSelectors";
import {
	createWizardSchemas,
	getWizardInputs,
	parseRunMeasurements,
	parseRunSetup,
} from "./calibrationForms";

export const STEP_NAMES = ["drill", "openers", "wheel", "weight", "result"];

/**
 * Holds the wizard's step and inputs. `drill` is the chosen drill, or null for a new one. It and
 * `units` are snapshots, so a change from another phone does not alter a run in progress.
 */
export function useCalibrationWizard(initialDrill) {
	const dispatch = useDispatch();
	const [units] = useState(useSelector(selectUnits));
	const [stepIndex, setStepIndex] = useState(0);
	const [drill, setDrill] = useState(initialDrill);
	const storedDrill = useSelector((state) => drill && selectRecord(state, "drills", drill.id));
	// The inputs that can be discarded without asking: the initial ones, or those last saved.
	const [cleanInputs, setCleanInputs] = useState(() => getWizardInputs(initialDrill, units));
	const [lastSave, setLastSave] = useState(null);
	const [previousRun, setPreviousRun] = useState(null);
	const stepName = STEP_NAMES[stepIndex];

	const form = useForm({
		mode: "onTouched",
		defaultValues: cleanInputs,
		resolver(values, context, options) {
			const stepSchemas = createWizardSchemas({ drill, units, weightUnit: values.weightUnit });
			return valibotResolver(stepSchemas[stepName])(values, context, options);
		},
	});
	const inputs = useWatch({ control: form.control });
	const { weightUnit } = inputs;
	const schemas = useMemo(
		() => createWizardSchemas({ drill, units, weightUnit }),
		[drill, units, weightUnit],
	);
	const measurements = parseRunMeasurements(schemas, inputs);

	/** Resolves to whether the step's inputs are valid, and shows the error of each that is not. */
	function validateStep() {
		const names = Object.keys(schemas[stepName].entries);
		// A touched input is validated again on every change, so its error clears as it is corrected.
		for (const name of names) form.setValue(name, form.getValues(name), { shouldTouch: true });
		return form.trigger(names, { shouldFocus: true });
	}

	async function goToNextStep() {
		if (await validateStep()) setStepIndex(stepIndex + 1);
	}

	/** Replaces the drill's inputs, and keeps those of the run. */
	function chooseDrill(chosenDrill) {
		if (chosenDrill?.id === drill?.id) return;
		const chosenInputs = getWizardInputs(chosenDrill, units);
		const { turns, seedLb, fieldId, gateSetting } = inputs;
		setDrill(chosenDrill);
		setCleanInputs(chosenInputs);
		setLastSave(null);
		setPreviousRun(null);
		form.reset({ ...chosenInputs, turns, seedLb, weightUnit, fieldId, gateSetting });
	}

	function startNextRun() {
		const clearedInputs = { seedLb: "", gateSetting: "" };
		setPreviousRun(measurements);
		setLastSave(null);
		setCleanInputs({ ...cleanInputs, ...clearedInputs });
		form.reset({ ...inputs, ...clearedInputs });
		setStepIndex(STEP_NAMES.indexOf("weight"));
	}

	/** Resolves to the id of the run's drill, after saving a new, deleted or updated one. */
	async function ensureDrillSaved() {
		if (storedDrill && !inputs.shouldUpdateDrill) return drill.id;
		const { name } = storedDrill ?? drill ?? v.parse(schemas.drill, inputs);
		const savedDrill = await dispatch(saveDrill({ id: drill?.id, name, ...measurements }));
		setDrill(savedDrill);
		return savedDrill.id;
	}

	/** Saving the same measurements again only updates that run's field and gate setting. */
	async function saveRun() {
		const drillId = await ensureDrillSaved();
		const isSameRun = shallowEqual(lastSave?.measurements, measurements);
		const run = await dispatch(
			saveCalibrationRun({
				...(isSameRun ? lastSave.run : measurements),
				...v.parse(schemas.result, inputs),
				drillId,
			}),
		);
		setLastSave({ measurements, run });
		setCleanInputs({ ...inputs, shouldUpdateDrill: false });
		form.setValue("shouldUpdateDrill", false);
	}

	return {
		form,
		units,
		inputs,
		drill,
		stepIndex,
		stepName,
		setup: parseRunSetup(schemas, inputs),
		measurements,
		previousRun,
		hasUnsavedInputs: !shallowEqual(inputs, cleanInputs),
		hasUnsavedGateSetting: inputs.gateSetting !== cleanInputs.gateSetting,
		differsFromDrill:
			Boolean(drill && measurements) &&
			!shallowEqual(pickDrillMeasurements(drill), pickDrillMeasurements(measurements)),
		validateStep,
		goToNextStep,
		goToPreviousStep: () => setStepIndex(stepIndex - 1),
		chooseDrill,
		startNextRun,
		saveRun,
	};
}
