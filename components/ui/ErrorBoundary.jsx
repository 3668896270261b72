import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { EmptyState } from "./EmptyState";

export class ErrorBoundary extends Component {
	state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	componentDidCatch() {
		hideSplashScreen();
	}

	render() {
		if (!this.state.hasError) return this.props.children;
		return (
			<View style={styles.page}>
				<EmptyState
					icon="alert-circle-outline"
					tone="poor"
					title="Levee hit a problem"
					message="Everything you saved is still on this phone."
					actionLabel="Reopen Levee"
					onAction={() => this.setState({ hasError: false })}
				/>
			</View>
		);
	}
}

const styles = StyleSheet.create({
	page: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
});
