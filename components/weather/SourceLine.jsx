import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { formatUpdated } from "./weatherFormat";

const SEPARATOR_WIDTH = 12;
const TEXT_PROPS = { variant: "secondary", color: colors.onDarkSecondary, numberOfLines: 1 };

/** "Home Place · updated 6:12 am" on a dark background. The time wraps under a long `name`. */
export function SourceLine({ name, forecast }) {
	return (
		<View style={styles.clip}>
			<View style={styles.line}>
				<AppText {...TEXT_PROPS} style={styles.name}>
					{name}
				</AppText>
				{forecast ? (
					<View style={styles.time}>
						<AppText {...TEXT_PROPS} isCentered style={styles.separator}>
							·
						</AppText>
						<AppText {...TEXT_PROPS}>
							{formatUpdated(forecast.fetchedAt, forecast.nowMs, forecast.timeZone)}
						</AppText>
					</View>
				) : null}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	clip: { overflow: "hidden" },
	// Each line starts outside `clip`, which hides the separator when the time wraps.
	line: { flexDirection: "row", flexWrap: "wrap", marginLeft: -SEPARATOR_WIDTH },
	name: { flexShrink: 1, marginLeft: SEPARATOR_WIDTH },
	time: { flexDirection: "row" },
	separator: { width: SEPARATOR_WIDTH },
});
