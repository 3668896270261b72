import Svg, { Path } from "react-native-svg";
import { MARK_SHAPES } from "../../constants/mark";

export function LeveeMark({ size }) {
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
			{MARK_SHAPES.map((shape, index) => (
				<Path key={index} {...shape} />
			))}
		</Svg>
	);
}
