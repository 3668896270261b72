import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { spacing } from "../../constants/tokens";
import { useAction } from "../../hooks/useAction";
import { discardEdit, retryRejectedEdit } from "../../store/records/recordEdits";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/ConfirmProvider";
import { EqualRow } from "../ui/EqualRow";
import { ErrorBanner } from "../ui/ErrorBanner";
import { IconTile } from "../ui/IconTile";
import { SyncMarker } from "./SyncMarker";

const RECORD_KINDS = {
	farms: { icon: "barn", label: "Farm" },
	fields: { icon: "sprout", label: "Field" },
	drills: { icon: "tractor-variant", label: "Drill" },
	calibrationRuns: { icon: "scale", label: "Calibration run" },
};

export function UnsentEditCard({ collectionName, record }) {
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const kind = RECORD_KINDS[collectionName];
	const name = record.name ?? kind.label;

	const retry = useAction(() => dispatch(retryRejectedEdit(collectionName, record.id)));
	const discard = useAction(async () => {
		const isConfirmed = await confirm({
			title: `Discard your change to ${name}?`,
			message:
				"It goes back to the last synced version. If it never synced, it is removed from this phone.",
			confirmLabel: "Discard change",
			isDestructive: true,
		});
		if (isConfirmed) await dispatch(discardEdit(collectionName, record.id));
	});

	return (
		<Card style={styles.card}>
			<View style={styles.row}>
				<IconTile icon={kind.icon} />
				<View style={styles.texts}>
					<AppText variant="heading">{name}</AppText>
					<AppText variant="secondary">{`${kind.label} ${record.deletedAt ? "deleted" : "saved"}`}</AppText>
					<SyncMarker syncStatus={record.syncStatus} />
				</View>
			</View>
			{record.syncStatus === "rejected" ? (
				<>
					<AppText variant="secondary">
						Levee did not accept this change. Try again, or discard it.
					</AppText>
					<ErrorBanner message={retry.errorMessage ?? discard.errorMessage} />
					<EqualRow>
						<Button label="Discard" variant="dangerSecondary" isCompact onPress={discard.run} />
						<Button label="Retry" isCompact isBusy={retry.isRunning} onPress={retry.run} />
					</EqualRow>
				</>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.md },
	row: { flexDirection: "row", gap: spacing.md },
	texts: { flex: 1 },
});
