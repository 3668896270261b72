import { listTradingDays, PRICE_HISTORY_DAY_COUNT } from "@levee/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { colors, radii, spacing } from "../../constants/tokens";
import { formatCalendarDate } from "../../utils/dateFormat";
import { playSelectionHaptic } from "../../utils/haptics";
import { AppText } from "../ui/AppText";
import { findNearestPoint, getPriceRange, layOutPriceChart } from "./chartLayout";
import { formatFuturesPrice } from "./marketFormat";
import { PLOT_HEIGHT, PRICE_AXIS_WIDTH, PricePlot } from "./PricePlot";

const MARKER_INSET = 8;
// A finger that moves this far sideways first scrubs; up or down first, it scrolls the page.
const DRAG_THRESHOLD = 7;
// With fewer days, a centered label would be visibly off its day.
const MIN_DAYS_FOR_MIDDLE_LABEL = 9;
const ACTION_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map((name) => ({ name }));

function formatChartDate(date) {
	return formatCalendarDate(date, "MMM d");
}

function describePoint({ date, price }) {
	return `${formatFuturesPrice(price)} on ${formatCalendarDate(date, "MMMM d")}`;
}

function describeHistory(history) {
	const title = `${PRICE_HISTORY_DAY_COUNT}-day price chart`;
	if (history.length === 1) return `${title}, with one price.`;
	const { low, high } = getPriceRange(history);
	return (
		`${title}, from ${describePoint(history[0])} to ${describePoint(history.at(-1))}. ` +
		`High ${formatFuturesPrice(high)}, low ${formatFuturesPrice(low)}.`
	);
}

/** Returns a gesture that calls `onTouch(x)`, and leaves vertical drags to the page. */
function createScrubGesture(onTouch) {
	const pan = Gesture.Pan()
		.withTestId("price-chart-pan")
		.runOnJS(true)
		.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.onStart((event) => onTouch(event.x))
		.onUpdate((event) => onTouch(event.x));
	const tap = Gesture.Tap()
		.withTestId("price-chart-tap")
		.runOnJS(true)
		.maxDistance(DRAG_THRESHOLD)
		.onStart((event) => onTouch(event.x));
	return Gesture.Race(pan, tap);
}

/**
 * The line of `history`, one or more `{ date, price }`. A tap or a sideways drag selects a day, and
 * a screen reader steps through the days as on a slider.
 */
export function PriceChart({ history }) {
	const [width, setWidth] = useState(0);
	const [selectedDate, setSelectedDate] = useState(null);

	const { points, ticks } = layOutPriceChart(history, {
		left: MARKER_INSET,
		right: width - PRICE_AXIS_WIDTH - MARKER_INSET,
		top: 2 * MARKER_INSET,
		bottom: PLOT_HEIGHT - 3 * MARKER_INSET,
	});
	const selectedPoint = points.find((point) => point.date === selectedDate) ?? points.at(-1);

	function selectPoint(point) {
		if (!point || point === selectedPoint) return;
		playSelectionHaptic();
		setSelectedDate(point.date);
	}

	function handleAccessibilityAction({ nativeEvent }) {
		selectPoint(points[points.indexOf(selectedPoint) + ACTION_STEPS[nativeEvent.actionName]]);
	}

	return (
		<GestureDetector gesture={createScrubGesture((x) => selectPoint(findNearestPoint(points, x)))}>
			<View
				accessible
				accessibilityRole="adjustable"
				aria-label={describeHistory(history)}
				aria-valuetext={describePoint(selectedPoint)}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={handleAccessibilityAction}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			>
				<Tooltip point={selectedPoint} chartWidth={width} />
				<View style={styles.plot}>
					{width > 0 ? (
						<PricePlot width={width} points={points} ticks={ticks} selectedPoint={selectedPoint} />
					) : null}
				</View>
				<DateAxis history={history} />
			</View>
		</GestureDetector>
	);
}

// Above the plot, where the finger does not cover it.
function Tooltip({ point, chartWidth }) {
	const [width, setWidth] = useState(0);
	const left = Math.max(0, Math.min(point.x - width / 2, chartWidth - width));
	return (
		<View
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			style={[styles.tooltip, { left, opacity: width > 0 ? 1 : 0 }]}
		>
			<AppText variant="label" color={colors.onDark}>
				{formatChartDate(point.date)} · {formatFuturesPrice(point.price)}
			</AppText>
		</View>
	);
}

function DateAxis({ history }) {
	const days = listTradingDays(history[0].date, history.at(-1).date);
	const middleDays =
		days.length >= MIN_DAYS_FOR_MIDDLE_LABEL ? [days[Math.floor(days.length / 2)]] : [];
	const labeledDays = [...new Set([days[0], ...middleDays, days.at(-1)])];
	return (
		<View style={[styles.dateAxis, labeledDays.length === 1 && styles.singleDateAxis]}>
			{labeledDays.map((date) => (
				<AppText key={date} variant="secondary" style={styles.dateLabel}>
					{formatChartDate(date)}
				</AppText>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	tooltip: {
		alignSelf: "flex-start",
		paddingHorizontal: spacing.md,
		paddingVertical: 6,
		borderRadius: radii.round,
		backgroundColor: colors.navy,
	},
	plot: { height: PLOT_HEIGHT },
	dateAxis: {
		flexDirection: "row",
		justifyContent: "space-between",
		marginTop: spacing.sm,
		marginRight: PRICE_AXIS_WIDTH,
	},
	singleDateAxis: { justifyContent: "center" },
	dateLabel: { fontSize: 12 },
});
