import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../constants/tokens";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ScrollPage } from "../ui/ScrollPage";
import { BrandLockup } from "./BrandLockup";
import { NavyScreen } from "./NavyScreen";

/** Says why the account did not open or close, with Retry and a way out. */
export function SetupFailure({ tone = "poor", title, message, isRetrying, onRetry, onSignOut }) {
	const { top } = useSafeAreaInsets();
	return (
		<NavyScreen
			footer={
				<>
					<Button label="Retry" variant="accent" isBusy={isRetrying} onPress={onRetry} />
					<Button label="Sign out" variant="onDark" onPress={onSignOut} />
				</>
			}
		>
			<ScrollPage style={{ marginTop: top }}>
				<BrandLockup>
					<Banner tone={tone} title={title} message={message} style={styles.banner} />
				</BrandLockup>
			</ScrollPage>
		</NavyScreen>
	);
}

const styles = StyleSheet.create({
	banner: { alignSelf: "stretch", marginTop: spacing.xl },
});
