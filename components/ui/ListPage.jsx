import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { SourceBanner, SourcePlaceholder } from "./SourceStatus";
import { usePageProps } from "./usePageProps";

const NO_ITEMS = [];

/**
 * A virtualized page of cards with every state of its `source`: first load, offline, failed,
 * refreshing and, from `empty`, no items. `List` replaces FlatList with a compatible list.
 */
export function ListPage({
	List = FlatList,
	source,
	data,
	header,
	footer,
	empty,
	skeleton,
	offlineMessage,
	hasFloatingButton,
	...listProps
}) {
	const pageProps = usePageProps({ source, hasFloatingButton });
	const hasBanner = !source.isOnline || Boolean(source.errorCode);
	const headerContent = (
		<View style={styles.header}>
			<SourceBanner source={source} offlineMessage={offlineMessage} />
			{header}
		</View>
	);
	const footerContent = source.isLoadingMore ? <ActivityIndicator color={colors.action} /> : footer;

	return (
		<List
			data={source.hasCopy ? data : NO_ITEMS}
			initialNumToRender={8}
			windowSize={7}
			keyboardDismissMode="on-drag"
			onEndReached={source.onEndReached}
			ListHeaderComponent={source.hasCopy && (hasBanner || header) ? headerContent : null}
			ListFooterComponent={source.hasCopy ? footerContent : null}
			ListEmptyComponent={
				source.hasCopy ? empty : <SourcePlaceholder source={source} skeleton={skeleton} />
			}
			{...pageProps}
			{...listProps}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: spacing.md },
});
