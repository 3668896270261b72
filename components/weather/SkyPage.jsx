import { useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, gradients, radii, spacing } from "../../constants/tokens";
import { GradientFill } from "../ui/GradientFill";
import { Screen } from "../ui/Screen";

const RADIUS = radii.sheet;
// The page color outside one rounded bottom corner of the sky.
const CORNER_PATH = `M0 0a${RADIUS} ${RADIUS} 0 0 0 ${RADIUS} ${RADIUS}v1H0Z`;

function SkyCorner({ style }) {
	return (
		<View aria-hidden style={[styles.corner, style]}>
			<Svg width={RADIUS} height={RADIUS + 1}>
				<Path d={CORNER_PATH} fill={colors.page} />
			</Svg>
		</View>
	);
}

/**
 * A page under a fixed sky. `bar` stays pinned on it, so the status bar stays legible and the field
 * stays named, while `hero` and `children` scroll. `gradientName` is a key of `gradients`.
 */
export function SkyPage({ gradientName, bar, hero, isRefreshing, onRefresh, children }) {
	const [barHeight, setBarHeight] = useState(0);
	const [heroHeight, setHeroHeight] = useState(0);
	const refreshControl = (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={onRefresh}
			tintColor={colors.onDark}
			colors={[colors.action]}
		/>
	);

	return (
		<Screen hasDarkTop>
			{/* The solid color below the gradient shows when the page is pulled down. */}
			<View style={[styles.backdrop, { backgroundColor: gradients[gradientName].at(-1) }]}>
				<View style={{ height: barHeight + heroHeight }}>
					<GradientFill name={gradientName} />
				</View>
			</View>
			<View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>{bar}</View>
			<ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
				<View
					style={styles.hero}
					onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
				>
					{hero}
					<SkyCorner style={styles.leftCorner} />
					<SkyCorner style={styles.rightCorner} />
				</View>
				<View style={styles.body}>{children}</View>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: "70%" },
	content: { flexGrow: 1 },
	hero: {
		minHeight: RADIUS,
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingBottom: spacing.lg,
	},
	corner: { position: "absolute", bottom: -1, pointerEvents: "none" },
	leftCorner: { left: 0 },
	rightCorner: { right: 0, transform: [{ scaleX: -1 }] },
	body: {
		flexGrow: 1,
		gap: spacing.md,
		padding: spacing.lg,
		paddingTop: spacing.md,
		backgroundColor: colors.page,
	},
});
