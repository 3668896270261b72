import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, spacing } from "../../constants/tokens";
import { playErrorHaptic, playSuccessHaptic } from "../../utils/haptics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
// Clears the tab bar and a floating or pinned button.
const BOTTOM_OFFSET = 140;

const ToastContext = createContext(null);

/** Returns `showToast(message, { isError })`, which confirms an outcome briefly. */
export function useToast() {
	return useContext(ToastContext);
}

export function ToastProvider({ children }) {
	const [toast, setToast] = useState(null);
	const { bottom } = useSafeAreaInsets();

	const showToast = useCallback((message, { isError = false } = {}) => {
		if (isError) playErrorHaptic();
		else playSuccessHaptic();
		// An open keyboard would cover the toast.
		Keyboard.dismiss();
		AccessibilityInfo.announceForAccessibility(message);
		setToast({ message, isError });
	}, []);

	useEffect(() => {
		if (!toast) return undefined;
		const timer = setTimeout(
			() => setToast(null),
			toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
		);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<ToastContext value={showToast}>
			{children}
			{toast ? (
				<View style={[styles.anchor, { bottom: bottom + BOTTOM_OFFSET }]}>
					<View style={styles.toast}>
						<Icon
							name={toast.isError ? "alert-circle" : "check-circle"}
							color={toast.isError ? colors.onDarkError : colors.accent}
						/>
						<AppText variant="strong" color={colors.onDark} style={styles.message}>
							{toast.message}
						</AppText>
					</View>
				</View>
			) : null}
		</ToastContext>
	);
}

const styles = StyleSheet.create({
	anchor: {
		position: "absolute",
		left: spacing.lg,
		right: spacing.lg,
		alignItems: "center",
		pointerEvents: "none",
	},
	toast: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
		borderRadius: radii.control,
		backgroundColor: colors.navy,
		boxShadow: shadows.floating,
	},
	message: { flexShrink: 1 },
});
