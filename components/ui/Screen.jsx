import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { HasFooterContext } from "./usePageProps";

/**
 * The frame of every screen. `footer` stays pinned above the keyboard. `hasDarkTop` lightens the
 * status bar.
 */
export function Screen({ footer, hasDarkTop = false, style, children }) {
	const isFocused = useIsFocused();
	return (
		// Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding.
		<KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
			{isFocused ? <StatusBar style={hasDarkTop ? "light" : "dark"} /> : null}
			<HasFooterContext value={Boolean(footer)}>
				<View style={styles.body}>{children}</View>
			</HasFooterContext>
			{footer ? <Footer>{footer}</Footer> : null}
		</KeyboardAvoidingView>
	);
}

function Footer({ children }) {
	const bottomInset = useBottomInset();
	const isKeyboardVisible = useIsKeyboardVisible();
	const paddingBottom = spacing.md + (isKeyboardVisible ? 0 : bottomInset);
	return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: colors.page },
	body: { flex: 1 },
	footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
