import { useState } from "react";
import { useController } from "react-hook-form";
import { OptionSheet } from "./OptionSheet";
import { PickerField } from "./PickerField";

/** Chooses `name` of a react-hook-form `control` among `options`, as OptionSheet takes them. */
export function SelectField({ control, name, label, hint, options, placeholder = "Choose" }) {
	const { field, fieldState } = useController({ control, name });
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PickerField
				label={label}
				hint={hint}
				error={fieldState.error?.message}
				valueText={options.find((option) => option.value === field.value)?.label}
				placeholder={placeholder}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<OptionSheet
					title={label}
					options={options}
					value={field.value}
					onSelect={field.onChange}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</>
	);
}
