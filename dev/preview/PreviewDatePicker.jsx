export function PreviewDatePicker({ value, onSelect }) {
	return (
		<input
			type="date"
			aria-label="Date"
			value={value}
			onChange={(event) => event.target.value && onSelect(event.target.value)}
			style={{ padding: 16, fontSize: 20 }}
		/>
	);
}
