import { useState } from "react";
import { useFormState } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { formatCount } from "../../utils/numberFormat";
import { ContactsErrorBanner } from "../growers/ContactsErrorBanner";
import { GrowerIdentity } from "../growers/GrowerIdentity";
import { GrowerPickerSheet } from "../growers/GrowerPickerSheet";
import { useGrowerContacts } from "../growers/useGrowerContacts";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { CardStatus } from "../ui/CardStatus";
import { FormCard } from "../ui/FormCard";
import { IconButton } from "../ui/IconButton";
import { InputError } from "../ui/InputFrame";
import { SkeletonGroup, SkeletonRow } from "../ui/Skeleton";
import { useRecommendedGrowers } from "./useRecommendedGrowers";

// The picker, which is searchable and paged, shows and changes the others.
const LISTED_GROWER_COUNT = 10;

/** Edits the growers to whom the product of `form`, the result of useForm, is recommended. */
export function RecommendationsCard({ form }) {
	const { source, growerIds, toggleGrower } = useRecommendedGrowers(form);
	const { errors } = useFormState({ control: form.control });
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const listedIds = growerIds.slice(0, LISTED_GROWER_COUNT);
	const unlistedCount = growerIds.length - listedIds.length;
	const growerContacts = useGrowerContacts(listedIds);
	const errorMessage = (errors.addedGrowerIds ?? errors.removedGrowerIds)?.message;
	const countText = formatCount(growerIds.length, "grower");

	function openPicker() {
		Keyboard.dismiss();
		setIsPickerOpen(true);
	}

	return (
		<FormCard title="Recommended to" caption={source.hasCopy ? countText : undefined}>
			<CardStatus source={source} subject="recommendations" />
			{source.isLoading ? <GrowerSkeleton /> : null}
			{source.hasCopy && growerIds.length === 0 ? (
				<AppText variant="secondary">
					The growers you choose see this product under “Recommended for you”.
				</AppText>
			) : null}
			{listedIds.map((id) => (
				<GrowerRow key={id} growerId={id} growerContacts={growerContacts} onRemove={toggleGrower} />
			))}
			{unlistedCount > 0 ? (
				<AppText variant="secondary">{`And ${formatCount(unlistedCount, "more grower")}`}</AppText>
			) : null}
			<ContactsErrorBanner growerContacts={growerContacts} />
			{errorMessage ? <InputError message={errorMessage} /> : null}
			<Button
				label="Choose growers"
				icon="account-plus-outline"
				variant="secondary"
				isCompact
				disabled={!source.hasCopy}
				onPress={openPicker}
			/>
			{isPickerOpen ? (
				<GrowerPickerSheet
					title="Recommend to"
					subtitle={`${countText} chosen`}
					isMultiple
					selectedIds={growerIds}
					onSelect={toggleGrower}
					onClose={() => setIsPickerOpen(false)}
				/>
			) : null}
		</FormCard>
	);
}

function GrowerSkeleton() {
	return (
		<SkeletonGroup>
			<SkeletonRow />
		</SkeletonGroup>
	);
}

/** `growerContacts` is the result of useGrowerContacts. */
function GrowerRow({ growerId, growerContacts: { contacts, isLoading }, onRemove }) {
	const isLoaded = contacts.has(growerId);
	if (!isLoaded && isLoading) return <GrowerSkeleton />;

	const grower = contacts.get(growerId);
	const fallbackName = isLoaded ? "Deleted account" : "Grower not loaded";
	return (
		<View style={styles.row}>
			{grower ? (
				<GrowerIdentity grower={grower} />
			) : (
				<AppText variant="secondary" style={styles.fallbackName}>
					{fallbackName}
				</AppText>
			)}
			<IconButton
				icon="close"
				label={`Remove ${grower?.businessName ?? fallbackName}`}
				variant="plain"
				onPress={() => onRemove({ id: growerId })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
	fallbackName: { flex: 1 },
});
