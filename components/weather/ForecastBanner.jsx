import { isForecastStale } from "@levee/domain";
import { tones } from "../../constants/tokens";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";
import { OFFLINE_PROBLEM } from "./forecastProblems";
import { formatAge } from "./weatherFormat";

function describeNotice({ problem, age, isStale, isPending }) {
	if (problem === OFFLINE_PROBLEM) {
		return {
			...problem,
			title: age ? `Offline · forecast is ${age} old` : "Offline",
			message: "It will refresh when you have signal.",
		};
	}
	if (problem && !age) return problem;
	if (problem) {
		return {
			...problem,
			message: `Showing ${isStale ? "a stale" : "the"} forecast from ${age} ago.`,
		};
	}
	if (!isStale) return null;
	return {
		tone: "offline",
		icon: "clock-alert-outline",
		title: `Stale · forecast is ${age} old`,
		message: isPending ? "Getting a new one…" : "The wind may have changed.",
		remedy: "retry",
	};
}

/** Says why the forecast on screen may be out of date, or renders nothing. `fetchedAt` may be null. */
export function ForecastBanner({ problem, fetchedAt, nowMs, isPending, onRetry }) {
	const age = fetchedAt && formatAge(fetchedAt, nowMs);
	const isStale = fetchedAt !== null && isForecastStale(fetchedAt, nowMs);
	const notice = describeNotice({ problem, age, isStale, isPending });
	if (!notice) return null;

	const { tone, icon, title, message, remedy } = notice;
	return (
		<Banner tone={tone} icon={icon} title={title} message={message}>
			{remedy === "retry" ? (
				<TextButton label="Retry" color={tones[tone].text} disabled={isPending} onPress={onRetry} />
			) : (
				isStale && <Badge tone="caution" label="Stale" />
			)}
		</Banner>
	);
}
