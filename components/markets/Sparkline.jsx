import { buildPriceHistory } from "@levee/domain";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { colors } from "../../constants/tokens";
import { useToday } from "../../hooks/useNow";
import { layOutPriceChart } from "./chartLayout";
import { PriceLine } from "./PriceLine";

const STROKE_INSET = 3;
// Any narrower, a month of prices is unreadable.
const MIN_WIDTH = 48;
const LIGHT_LINE = { color: colors.selected };
// Not the green accent, which would read as a rising price.
const DARK_LINE = { color: colors.onDarkSecondary, fillColor: colors.water, fillOpacity: 0.4 };

/** The 30-day trend of one contract's `quotes`, as decoration. It needs two days to render. */
export function Sparkline({ quotes, height, isOnDark = false, style }) {
	const today = useToday();
	const history = useMemo(() => buildPriceHistory(quotes, today), [quotes, today]);
	const [width, setWidth] = useState(0);
	if (history.length < 2) return null;

	const { points } = layOutPriceChart(history, {
		left: STROKE_INSET,
		right: width - STROKE_INSET,
		top: STROKE_INSET,
		bottom: height - STROKE_INSET,
	});
	return (
		<View
			aria-hidden
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			style={[{ height }, style]}
		>
			{width >= MIN_WIDTH ? (
				<Svg width={width} height={height} style={styles.drawing}>
					<PriceLine points={points} baselineY={height} {...(isOnDark ? DARK_LINE : LIGHT_LINE)} />
				</Svg>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	// Out of the flow, so that the drawing's width cannot change the width that it is measured from.
	drawing: { position: "absolute", pointerEvents: "none" },
});
