import { View } from "react-native";
import { AppText } from "../ui/AppText";

/** The footnote of a page of prices. `children` add a line above it. */
export function PriceDisclaimer({ children }) {
	return (
		<View>
			{children ? (
				<AppText variant="secondary" isCentered>
					{children}
				</AppText>
			) : null}
			<AppText variant="secondary" isCentered>
				Prices are for information only.
			</AppText>
		</View>
	);
}
