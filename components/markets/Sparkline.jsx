import { buildPriceHistory } from "@levee/domain";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { colors } from "../../constants/tokens";
import { useToday } from "../../hooks/useNow";
import { layOutPriceChart } from "./chartLayout";
import { PriceLine } from "./PriceLine";

const STROKE_INSET = 3;
const LIGHT_LINE = { color: colors.selected };
const DARK_LINE = { color: colors.accent, fillColor: colors.accent, fillOpacity: 0.3 };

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
			{width > 0 ? (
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
