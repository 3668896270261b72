import { accountRoutes } from "./routes/accountRoutes";
import { renderScreens, Stack, STACK_OPTIONS } from "./stack";

export function SignInStack() {
	return (
		<Stack.Navigator screenOptions={STACK_OPTIONS}>
			{renderScreens(accountRoutes.signedOut)}
		</Stack.Navigator>
	);
}
