import { createContext, useContext } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../constants/tokens";
import { useBottomInset } from "../../hooks/useBottomInset";

/** Whether the Screen has a footer, which then leaves the space for the home bar. */
export const HasFooterContext = createContext(false);

/** Returns the props that every scrolling page shares: gutters, keyboard and pull-to-refresh. */
export function usePageProps({ source, hasFloatingButton = false }) {
	const bottomInset = useBottomInset();
	const hasFooter = useContext(HasFooterContext);
	const paddingBottom =
		spacing.lg +
		(hasFooter ? 0 : bottomInset) +
		(hasFloatingButton ? sizes.button + spacing.lg : 0);

	return {
		keyboardShouldPersistTaps: "handled",
		contentContainerStyle: [styles.content, { paddingBottom }],
		refreshControl: source && (
			<RefreshControl
				refreshing={source.isRefreshing}
				onRefresh={source.refresh}
				tintColor={colors.action}
				colors={[colors.action]}
			/>
		),
	};
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
