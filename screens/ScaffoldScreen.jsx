import { Screen } from "../components/ui/Screen";
import { ScreenHeader } from "../components/ui/ScreenHeader";
export function ScaffoldScreen({ route }) {
	return (
		<Screen>
			<ScreenHeader title={route.name} leading="menu" />
		</Screen>
	);
}
