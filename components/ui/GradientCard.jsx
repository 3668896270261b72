import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { GradientFill } from "./GradientFill";

/** A navy Card. `gradient` is a key of `gradients`. */
export function GradientCard({ gradient, style, children, ...cardProps }) {
	return (
		<Card style={[styles.card, style]} {...cardProps}>
			<GradientFill name={gradient} />
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { overflow: "hidden", borderWidth: 0 },
});
