import { createNativeStackNavigator } from "@react-navigation/native-stack";

export const Stack = createNativeStackNavigator();

// Screens draw their own header. None is a native modal, which on iOS would cover sheets and toasts.
export const STACK_OPTIONS = {
	headerShown: false,
	// iOS 26 otherwise swipes back from anywhere, which takes over drags on charts and maps.
	fullScreenGestureEnabled: false,
};

/** Returns a Stack.Screen for each entry of `screens`, a map from route name to component. */
export function renderScreens(screens) {
	return Object.entries(screens).map(([name, component]) => (
		<Stack.Screen key={name} name={name} component={component} />
	));
}
