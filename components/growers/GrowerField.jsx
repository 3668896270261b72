import { useCallback, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { PickerField } from "../ui/PickerField";
import { ContactsErrorBanner } from "./ContactsErrorBanner";
import { GrowerIdentity } from "./GrowerIdentity";
import { GrowerPickerSheet } from "./GrowerPickerSheet";
import { useGrowerContacts } from "./useGrowerContacts";

/** Chooses the grower id `name` of a react-hook-form `control`, and shows whose account it is. */
export function GrowerField({ control, name, label }) {
	const {
		field: { value: growerId, onChange },
		fieldState,
	} = useController({ control, name });
	const [isOpen, setIsOpen] = useState(false);
	const [pickedGrower, setPickedGrower] = useState(null);
	const selectedIds = growerId ? [growerId] : [];
	const growerContacts = useGrowerContacts(selectedIds);
	const grower = growerContacts.contacts.get(growerId) ?? pickedGrower;

	const selectGrower = useCallback(
		(selectedGrower) => {
			setIsOpen(false);
			setPickedGrower(selectedGrower);
			onChange(selectedGrower.id);
		},
		[onChange],
	);

	return (
		<View style={styles.field}>
			<PickerField
				label={label}
				error={fieldState.error?.message}
				valueText={grower?.businessName}
				placeholder="Choose"
				icon="account-search-outline"
				onPress={() => setIsOpen(true)}
			/>
			{grower ? (
				<View style={styles.identity}>
					<GrowerIdentity grower={grower} showsBusinessName={false} />
				</View>
			) : null}
			<ContactsErrorBanner growerContacts={growerContacts} />
			{isOpen ? (
				<GrowerPickerSheet
					title="Choose a grower"
					subtitle="Anyone can use a business name, so check the e-mail and phone."
					selectedIds={selectedIds}
					onSelect={selectGrower}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: spacing.sm },
	identity: {
		flexDirection: "row",
		padding: spacing.md,
		borderRadius: radii.tile,
		backgroundColor: colors.inset,
	},
});
