import { normalizeSearchText } from "@levee/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { playSelectionHaptic } from "../../utils/haptics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { SearchBar } from "./SearchBar";
import { ListSheet, Sheet } from "./Sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

/**
 * Chooses one of `options`, `[{ value, label, description, leading }]`, and closes. It has a search
 * bar when the list is long or `searchLabel` is given.
 */
export function OptionSheet({ title, subtitle, searchLabel, options, value, onSelect, onClose }) {
	const [searchText, setSearchText] = useState("");

	function selectOption(option) {
		playSelectionHaptic();
		onClose();
		onSelect(option.value);
	}

	function renderOption(option) {
		const isSelected = option.value === value;
		return (
			<ListRow
				key={String(option.value)}
				role="radio"
				aria-checked={isSelected}
				leading={option.leading}
				title={option.label}
				subtitle={option.description}
				trailing={isSelected ? <Icon name="check-circle" color={colors.selected} /> : null}
				onPress={() => selectOption(option)}
				style={[styles.option, isSelected && styles.selectedOption]}
			/>
		);
	}

	if (!searchLabel && options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
		return (
			<Sheet title={title} subtitle={subtitle} onClose={onClose}>
				{options.map(renderOption)}
			</Sheet>
		);
	}

	const searchTerm = normalizeSearchText(searchText);
	const matches = options.filter(({ label, description = "" }) =>
		normalizeSearchText(`${label} ${description}`).includes(searchTerm),
	);
	return (
		<ListSheet
			title={title}
			subtitle={subtitle}
			header={
				<SearchBar label={searchLabel ?? "Search"} value={searchText} onChange={setSearchText} />
			}
			data={matches}
			keyExtractor={(option) => String(option.value)}
			renderItem={({ item }) => renderOption(item)}
			ListEmptyComponent={
				<AppText variant="secondary" isCentered style={styles.noMatch}>
					Nothing matches “{searchText.trim()}”.
				</AppText>
			}
			onClose={onClose}
		/>
	);
}

const styles = StyleSheet.create({
	option: {
		paddingHorizontal: spacing.md,
		borderRadius: radii.control,
		borderWidth: 1.5,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
	selectedOption: { borderColor: colors.selected },
	noMatch: { paddingVertical: spacing.xl },
});
