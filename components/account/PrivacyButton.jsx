import { useNavigation } from "@react-navigation/native";
import { colors } from "../../constants/tokens";
import { TextButton } from "../ui/TextButton";

/** Opens the statement of the data that Levee keeps, from a sign-up form. */
export function PrivacyButton() {
	const navigation = useNavigation();
	return (
		<TextButton
			label="What Levee keeps about you"
			color={colors.onDark}
			onPress={() => navigation.navigate("Privacy")}
		/>
	);
}
