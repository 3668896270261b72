import { area, line } from "d3-shape";
import { useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

const getX = (point) => point.x;
const getY = (point) => point.y;

/** Draws `points` inside an Svg. With `fillColor`, a fade runs from the line down to `baselineY`. */
export function PriceLine({ points, color, fillColor, fillOpacity, baselineY }) {
	const gradientId = useId();
	return (
		<>
			{fillColor ? (
				<>
					<Defs>
						<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
							<Stop offset="0" stopColor={fillColor} stopOpacity={fillOpacity} />
							<Stop offset="1" stopColor={fillColor} stopOpacity={0} />
						</LinearGradient>
					</Defs>
					<Path d={area(getX, baselineY, getY)(points)} fill={`url(#${gradientId})`} />
				</>
			) : null}
			<Path
				d={line(getX, getY)(points)}
				fill="none"
				stroke={color}
				strokeWidth={2.5}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</>
	);
}
