import { ScrollView } from "react-native";
import { SourceBanner, SourcePlaceholder } from "./SourceStatus";
import { useFocusedInputScroll } from "./useFocusedInputScroll";
import { usePageProps } from "./usePageProps";

/**
 * A scrolling page of cards. With a `source` it adds pull-to-refresh and the first-load, offline
 * and failed states.
 */
export function ScrollPage({
	ref,
	source,
	skeleton,
	offlineMessage,
	hasFloatingButton,
	children,
	...scrollProps
}) {
	const pageProps = usePageProps({ source, hasFloatingButton });
	const inputScrollProps = useFocusedInputScroll(ref);
	const hasContent = !source || source.hasCopy;
	return (
		<ScrollView {...pageProps} {...inputScrollProps} {...scrollProps}>
			{source?.hasCopy ? <SourceBanner source={source} offlineMessage={offlineMessage} /> : null}
			{hasContent ? children : <SourcePlaceholder source={source} skeleton={skeleton} />}
		</ScrollView>
	);
}
