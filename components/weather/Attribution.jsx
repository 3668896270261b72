import { Linking, StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { useToast } from "../ui/ToastProvider";
import { Touchable } from "../ui/Touchable";

const LINE_HEIGHT = 16;
const HIT_SLOP = (sizes.touchTarget - LINE_HEIGHT) / 2;

/** Credits the source of a forecast. `attribution` is `{ label, url }`; `url` may be null. */
export function Attribution({ attribution: { label, url }, color = colors.textSecondary }) {
	const showToast = useToast();
	const text = (
		<AppText variant="secondary" color={color} style={[styles.text, url && styles.link]}>
			{label}
		</AppText>
	);
	if (!url) return text;

	const openLink = () =>
		Linking.openURL(url).catch(() => showToast("No browser could open it.", { isError: true }));
	return (
		<Touchable role="link" hitSlop={HIT_SLOP} onPress={openLink}>
			{text}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	text: { fontSize: 12 },
	link: { textDecorationLine: "underline" },
});
