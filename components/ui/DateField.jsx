import { useState } from "react";
import { useController } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { useToday } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { formatCalendarDate } from "../../utils/dateFormat";
import { Button } from "./Button";
import { PickerField } from "./PickerField";
import { Sheet } from "./Sheet";
import { TextButton } from "./TextButton";

/** Chooses the calendar date `name` of a react-hook-form `control`. No date is null. */
export function DateField({ control, name, label, hint, isOptional = false }) {
	const { field, fieldState } = useController({ control, name });
	const [isOpen, setIsOpen] = useState(false);
	const today = useToday();
	const { DatePicker } = useServices().views;
	const closePicker = () => setIsOpen(false);

	function selectDate(date) {
		closePicker();
		field.onChange(date);
	}

	// Android shows the calendar in its own dialog; iOS needs a sheet around it.
	const Picker = Platform.OS === "android" ? DatePicker : DatePickerSheet;
	return (
		<View>
			<PickerField
				label={label}
				hint={hint}
				error={fieldState.error?.message}
				valueText={field.value ? formatCalendarDate(field.value) : undefined}
				placeholder={isOptional ? "Not set" : "Choose"}
				icon="calendar-blank-outline"
				onPress={() => setIsOpen(true)}
			/>
			{isOptional && field.value ? (
				<TextButton label="Clear date" onPress={() => field.onChange(null)} style={styles.clear} />
			) : null}
			{isOpen ? (
				<Picker
					title={label}
					value={field.value ?? today}
					onSelect={selectDate}
					onDismiss={closePicker}
				/>
			) : null}
		</View>
	);
}

// The inline calendar also reports a turn of its month wheel as a date, so a button confirms.
function DatePickerSheet({ title, value, onSelect, onDismiss }) {
	const { DatePicker } = useServices().views;
	const [date, setDate] = useState(value);
	return (
		<Sheet title={title} onClose={onDismiss}>
			<View style={styles.calendar}>
				<DatePicker value={date} onSelect={setDate} />
			</View>
			<Button label="Use this date" onPress={() => onSelect(date)} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	clear: { alignSelf: "flex-end" },
	calendar: { alignItems: "center" },
});
