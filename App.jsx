import { preventAutoHideAsync } from "expo-splash-screen";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ErrorBoundary } from "./components/ui/ErrorBoundary";
import { ToastProvider } from "./components/ui/ToastProvider";
import { colors } from "./constants/tokens";
import { ServicesContext } from "./hooks/useServices";
import { SessionContext, useSessionState } from "./hooks/useSession";
import { AccountStack } from "./stacks/AccountStack";
import { NavigationRoot } from "./stacks/NavigationRoot";
import { SignInStack } from "./stacks/SignInStack";

preventAutoHideAsync();

/** `services` comes from the entry point: Firebase, storage, device APIs and native views. */
export function App({ services }) {
	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<ServicesContext value={services}>
					<ErrorBoundary>
						<ToastProvider>
							<SessionSwitch services={services} />
						</ToastProvider>
					</ErrorBoundary>
				</ServicesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

function SessionSwitch({ services }) {
	const { account, session } = useSessionState(services);
	// The splash screen is still showing.
	if (account === undefined) return null;

	return (
		<SessionContext value={session}>
			{account ? (
				<Provider key={account.uid} store={account.store}>
					<NavigationRoot>
						<AccountStack />
					</NavigationRoot>
				</Provider>
			) : (
				<NavigationRoot>
					<SignInStack />
				</NavigationRoot>
			)}
		</SessionContext>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, backgroundColor: colors.navy },
});
