import { valibotResolver } from "@hookform/resolvers/valibot";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import {
	createFieldFormSchema,
	formatAcresInput,
	getFieldFormValues,
	isInputOfAcres,
	measureFieldBoundary,
} from "./fieldForm";
import { useLocateAction } from "./useLocateAction";

const EDIT_OPTIONS = { shouldDirty: true };

/**
 * The form for `field`, or for a new field of `farmId`. It adopts each `drawnBoundary` that the
 * boundary editor returns.
 */
export function useFieldForm({ field, farmId, farms, units, drawnBoundary }) {
	const defaultValues = getFieldFormValues(field, { farmId, units });
	// After another phone deletes the last farm, the field still saves, and is listed as archived.
	const farmIds = farms.length > 0 ? farms.map((farm) => farm.id) : [defaultValues.farmId];
	const form = useForm({
		mode: "onTouched",
		defaultValues,
		resolver: valibotResolver(createFieldFormSchema(field, { farmIds, units })),
	});
	const locate = useLocateAction((position) => {
		// A boundary drawn while the fix was pending has already set the location to its center.
		if (!form.getValues("boundary")) form.setValue("location", position, EDIT_OPTIONS);
	});

	function setMeasuredAcres(acres) {
		form.setValue("automaticAcres", acres);
		form.setValue("acres", formatAcresInput(acres, units), {
			...EDIT_OPTIONS,
			shouldValidate: true,
		});
	}

	const setBoundary = useEffectEvent((boundary) => {
		const { acres, center } = measureFieldBoundary(boundary);
		const [acresText, automaticAcres] = form.getValues(["acres", "automaticAcres"]);
		form.setValue("boundary", boundary, EDIT_OPTIONS);
		form.setValue("location", center, EDIT_OPTIONS);
		if (acresText.trim() === "" || isInputOfAcres(acresText, automaticAcres, units)) {
			setMeasuredAcres(acres);
		}
	});
	useEffect(() => {
		if (drawnBoundary) setBoundary(drawnBoundary);
	}, [drawnBoundary]);

	return { form, locate, setMeasuredAcres };
}
