import { SECOND_MS } from "@levee/domain";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../constants/tokens";
import { useServices } from "../../hooks/useServices";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

/** Counts down to `resendAt`, in epoch milliseconds, and then offers a new code. */
export function ResendButton({ resendAt, isBusy, onPress }) {
	const { getNowMs } = useServices();
	const [nowMs, setNowMs] = useState(getNowMs);

	useEffect(() => {
		const timer = setInterval(() => setNowMs(getNowMs()), SECOND_MS);
		return () => clearInterval(timer);
	}, [getNowMs]);

	const secondsLeft = Math.ceil((resendAt - nowMs) / SECOND_MS);
	if (secondsLeft <= 0) {
		return (
			<Button
				label="Send a new code"
				variant="secondary"
				isCompact
				isBusy={isBusy}
				onPress={onPress}
			/>
		);
	}
	return (
		<View style={styles.countdown}>
			<AppText variant="secondary" isCentered>
				You can get a new code in {secondsLeft} s
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	countdown: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
