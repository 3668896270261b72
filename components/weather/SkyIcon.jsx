import { memo } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "../../constants/tokens";
import { getSky } from "./skies";

// Drawn on a 48 by 48 grid.
const CLOUD_PATH = "M13 38a9 9 0 0 1-1.2-17.9 12.5 12.5 0 0 1 24.1-1.6A9.8 9.8 0 0 1 35.5 38Z";
const RAYS_PATH =
	"M24 3v4.5M24 40.5V45M3 24h4.5M40.5 24H45M9.2 9.2l3.1 3.1M35.7 35.7l3.1 3.1M9.2 38.8l3.1-3.1M35.7 12.3l3.1-3.1";
const MOON_PATH = "M22 7a17 17 0 1 0 19 21A14 14 0 0 1 22 7Z";
const BOLT_PATH = "M26 25l-9 12h6l-3 10 12-14h-6.5l3.5-8Z";
const RAISED = "translate(0 -6)";

function Strokes({ d, color, width = 3 }) {
	return <Path d={d} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />;
}

function SunOrMoon({ isNight }) {
	if (isNight) return <Path d={MOON_PATH} fill={colors.moon} />;
	return (
		<>
			<Strokes d={RAYS_PATH} color={colors.sunRay} />
			<Circle cx={24} cy={24} r={11.5} fill={colors.sun} />
		</>
	);
}

function SkyArt({ art, isNight, dropColor }) {
	switch (art) {
		case "clear":
			return <SunOrMoon isNight={isNight} />;
		case "partlyCloudy":
			return (
				<>
					<G transform="scale(0.74)">
						<SunOrMoon isNight={isNight} />
					</G>
					<Path d={CLOUD_PATH} transform="translate(6 9) scale(0.88)" fill={colors.cloudLight} />
				</>
			);
		case "overcast":
			return <Path d={CLOUD_PATH} fill={colors.cloud} />;
		case "fog":
			return (
				<>
					<Path d={CLOUD_PATH} transform={RAISED} fill={colors.cloudLight} />
					<Strokes d="M8 38h32M14 44h20" color={colors.cloud} />
				</>
			);
		case "rain":
			return (
				<>
					<Path d={CLOUD_PATH} transform={RAISED} fill={colors.cloud} />
					<Strokes d="M16 37l-2.5 7M25 37l-2.5 7M34 37l-2.5 7" color={dropColor} />
				</>
			);
		case "snow":
			return (
				<>
					<Path d={CLOUD_PATH} transform={RAISED} fill={colors.cloud} />
					<Strokes d="M14 39h.1M24 43h.1M34 39h.1" color={colors.water} width={5} />
				</>
			);
		case "thunderstorm":
			return (
				<>
					<Path d={CLOUD_PATH} transform={RAISED} fill={colors.cloudDark} />
					<Path d={BOLT_PATH} fill={colors.sunRay} />
				</>
			);
		default:
			return <Strokes d={CLOUD_PATH} color={colors.cloudLight} width={2} />;
	}
}

/** Decorative: the text or label beside it names the sky. A null `isDaylight` draws day. */
export const SkyIcon = memo(function SkyIcon({ weatherCode, isDaylight, size, isOnDark = false }) {
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
			<SkyArt
				art={getSky(weatherCode).art}
				isNight={isDaylight === false}
				dropColor={isOnDark ? colors.water : colors.rain}
			/>
		</Svg>
	);
});
