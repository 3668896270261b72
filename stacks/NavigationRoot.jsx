import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { ConfirmProvider } from "../components/ui/ConfirmProvider";
import { colors } from "../constants/tokens";

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

/** Hosts a navigator, with the sheets and dialogs that open above it. */
export function NavigationRoot({ children }) {
	return (
		<NavigationContainer theme={THEME} onReady={hideSplashScreen}>
			<ConfirmProvider>
				<BottomSheetModalProvider>{children}</BottomSheetModalProvider>
			</ConfirmProvider>
		</NavigationContainer>
	);
}
