import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";
import { colors } from "../../constants/tokens";

/**
 * The system calendar: inline on iOS, a dialog on Android. `value` and the argument of `onSelect`
 * are calendar dates.
 */
export function DatePicker({ value, onSelect, onDismiss }) {
	return (
		<DateTimePicker
			testID="date-picker"
			mode="date"
			display={Platform.OS === "ios" ? "inline" : "default"}
			themeVariant="light"
			accentColor={colors.selected}
			value={parseISO(value)}
			onValueChange={(event, date) => onSelect(format(date, "yyyy-MM-dd"))}
			onDismiss={onDismiss}
		/>
	);
}
