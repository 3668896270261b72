import { splitGrowerSearchWords } from "@levee/domain";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { usePagedSearch } from "../../hooks/usePagedSearch";
import { GROWER_QUERY } from "../../store/purchases/staffQueries";
import { playSelectionHaptic } from "../../utils/haptics";
import { DebouncedSearchBar } from "../ui/DebouncedSearchBar";
import { EmptyState } from "../ui/EmptyState";
import { Icon } from "../ui/Icon";
import { LoadMoreButton } from "../ui/LoadMoreButton";
import { ListSheet } from "../ui/Sheet";
import { SourceBanner, SourcePlaceholder } from "../ui/SourceStatus";
import { Touchable } from "../ui/Touchable";
import { ContactsErrorBanner } from "./ContactsErrorBanner";
import { GrowerIdentity } from "./GrowerIdentity";
import { useGrowerContacts } from "./useGrowerContacts";

/**
 * Searches all growers, a page at a time. A tap calls `onSelect(grower)`, which should keep its
 * identity between renders. With `isMultiple`, the rows are check boxes.
 */
export function GrowerPickerSheet({ title, subtitle, selectedIds, isMultiple, onSelect, onClose }) {
	const [searchText, setSearchText] = useState("");
	const source = usePagedSearch(GROWER_QUERY, splitGrowerSearchWords(searchText));
	const growerContacts = useGrowerContacts(source.records.map((profile) => profile.id));

	const header = (
		<>
			<DebouncedSearchBar label="Search name, e-mail or phone" onSearch={setSearchText} />
			{source.hasCopy ? (
				<SourceBanner source={source} offlineMessage="Searching needs a connection." />
			) : null}
			<ContactsErrorBanner growerContacts={growerContacts} />
		</>
	);
	const noMatch = (
		<EmptyState
			icon="account-search-outline"
			title={source.hasMore ? "No match so far" : "No growers found"}
			message="A grower is listed once they have signed up for Levee."
		/>
	);

	return (
		<ListSheet
			title={title}
			subtitle={subtitle}
			header={header}
			data={source.records}
			renderItem={({ item }) => (
				<GrowerOption
					grower={growerContacts.contacts.get(item.id) ?? item}
					role={isMultiple ? "checkbox" : "radio"}
					isSelected={selectedIds.includes(item.id)}
					onSelect={onSelect}
				/>
			)}
			ListEmptyComponent={source.hasCopy ? noMatch : <SourcePlaceholder source={source} />}
			ListFooterComponent={<LoadMoreButton source={source} />}
			onEndReached={source.onEndReached}
			onClose={onClose}
		/>
	);
}

const GrowerOption = memo(function GrowerOption({ grower, role, isSelected, onSelect }) {
	function selectGrower() {
		playSelectionHaptic();
		onSelect(grower);
	}

	return (
		<Touchable
			role={role}
			aria-checked={isSelected}
			onPress={selectGrower}
			style={[styles.option, isSelected && styles.selectedOption]}
		>
			<GrowerIdentity grower={grower} />
			<Icon
				name={isSelected ? "check-circle" : "circle-outline"}
				color={isSelected ? colors.selected : colors.textSecondary}
			/>
		</Touchable>
	);
});

const styles = StyleSheet.create({
	option: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		padding: spacing.md,
		borderRadius: radii.control,
		borderWidth: 1.5,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
	selectedOption: { borderColor: colors.selected },
});
