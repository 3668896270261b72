import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { Badge } from "../ui/Badge";

const MARKERS = {
	pending: { tone: "caution", icon: "cloud-upload-outline", label: "Waiting to sync" },
	rejected: { tone: "poor", icon: "cloud-alert-outline", label: "Not accepted" },
};

/** Marks the row of a record with an unsent edit. Renders nothing without a `syncStatus`. */
export function SyncMarker({ syncStatus }) {
	return syncStatus ? <Badge {...MARKERS[syncStatus]} style={styles.marker} /> : null;
}

const styles = StyleSheet.create({
	marker: { alignSelf: "flex-start", marginTop: spacing.xs },
});
