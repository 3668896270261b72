import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { colors } from "../../constants/tokens";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { PriceLine } from "./PriceLine";

export const PLOT_HEIGHT = 184;
export const PRICE_AXIS_WIDTH = 50;
const TICK_LABEL_HEIGHT = 20;

/** Draws the result of layOutPriceChart: the grid, the price axis, the line and the marker. */
export function PricePlot({ width, points, ticks, selectedPoint }) {
	const { x, y } = selectedPoint;
	const gridWidth = width - PRICE_AXIS_WIDTH;
	return (
		<View style={styles.plot}>
			<Svg width={width} height={PLOT_HEIGHT}>
				{ticks.map((tick) => (
					<Line key={tick.price} x2={gridWidth} y1={tick.y} y2={tick.y} stroke={colors.hairline} />
				))}
				<PriceLine
					points={points}
					color={colors.selected}
					fillColor={colors.water}
					fillOpacity={0.7}
					baselineY={PLOT_HEIGHT}
				/>
				<Line x1={x} x2={x} y2={PLOT_HEIGHT} stroke={colors.selected} strokeDasharray="3 4" />
				<Circle cx={x} cy={y} r={5.5} fill={colors.card} stroke={colors.selected} strokeWidth={3} />
			</Svg>
			{ticks.map((tick) => (
				<AppText
					key={tick.price}
					variant="secondary"
					style={[styles.tickLabel, { top: tick.y - TICK_LABEL_HEIGHT / 2 }]}
				>
					{formatNumber(tick.price, 2)}
				</AppText>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	plot: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	tickLabel: { position: "absolute", right: 0, fontSize: 12, lineHeight: TICK_LABEL_HEIGHT },
});
