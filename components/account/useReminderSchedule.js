import { SECOND_MS } from "@levee/domain";
import { useEffect, useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import { selectNotificationSettings } from "../../store/account/accountSelectors";
import { REBATE_COLLECTIONS } from "../../store/rebates/rebateSelectors";
import {
	selectAreRemindersActive,
	selectNotificationPermission,
} from "../../store/reminders/reminderSelectors";
import { readNotificationPermission, updateReminders } from "../../store/reminders/reminderThunks";
import { pullCollections } from "../../store/sync/pull";

// Reading every invoice must not compete with the first screen.
const LAUNCH_DELAY_MS = 2 * SECOND_MS;

function selectReminderInputs(state) {
	return [
		selectNotificationSettings(state),
		selectNotificationPermission(state),
		...REBATE_COLLECTIONS.map((name) => state.records[name]),
	];
}

/** Keeps the scheduled reminders equal to what the invoices, rebates and settings call for. */
export function useReminderSchedule() {
	const dispatch = useDispatch();
	const areRemindersActive = useSelector(selectAreRemindersActive);
	const reminderInputs = useSelector(selectReminderInputs, shallowEqual);
	const [isLaunchOver, setIsLaunchOver] = useState(false);

	useEffect(() => {
		const timer = setTimeout(() => setIsLaunchOver(true), LAUNCH_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);

	useResumeEffect(() => dispatch(readNotificationPermission()));
	useResumeEffect(async () => {
		await dispatch(pullCollections(REBATE_COLLECTIONS));
		dispatch(updateReminders());
	}, isLaunchOver && areRemindersActive);

	useEffect(() => {
		if (isLaunchOver) dispatch(updateReminders());
	}, [dispatch, isLaunchOver, reminderInputs]);
}
