import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves
 * to whether the user confirmed.
 */
export function useConfirm() {
	return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
	const [request, setRequest] = useState(null);

	const confirm = useCallback((options) => {
		Keyboard.dismiss();
		return new Promise((resolve) => setRequest({ options, resolve }));
	}, []);

	// A request that a later one replaces counts as declined. An answered one has already resolved.
	useEffect(() => () => request?.resolve(false), [request]);

	function handleAnswer(isConfirmed) {
		setRequest(null);
		request.resolve(isConfirmed);
	}

	return (
		<ConfirmContext value={confirm}>
			{children}
			{request ? <ConfirmDialog {...request.options} onAnswer={handleAnswer} /> : null}
		</ConfirmContext>
	);
}

function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	isDestructive = false,
	onAnswer,
}) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={() => onAnswer(false)}
		>
			<View style={styles.scrim}>
				<View testID="confirm-dialog" style={styles.dialog}>
					<IconTile
						icon={isDestructive ? "alert-outline" : "help-circle-outline"}
						tone={isDestructive ? "poor" : "info"}
					/>
					<AppText variant="stat" role="heading">
						{title}
					</AppText>
					<AppText color={colors.textSecondary} style={styles.message}>
						{message}
					</AppText>
					<Button
						label={confirmLabel}
						variant={isDestructive ? "danger" : "primary"}
						onPress={() => onAnswer(true)}
					/>
					<Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	scrim: { flex: 1, justifyContent: "center", padding: spacing.xl, backgroundColor: colors.scrim },
	dialog: { gap: spacing.sm, padding: 20, borderRadius: radii.sheet, backgroundColor: colors.card },
	message: { marginBottom: spacing.sm },
});
