import { StatementCard } from "../../components/account/StatementCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";

const LOCATION_STATEMENTS = [
	{
		icon: "vector-polygon",
		title: "Your fields",
		text: "The locations and boundaries that you save are kept with your account. Your supplier's staff and other growers cannot see them in Levee.",
	},
	{
		icon: "crosshairs-gps",
		title: "This phone's position",
		text: "Read only while Levee is open: to place a field, center its map, or get weather for a field that has no location. For weather, a rounded position is kept with that forecast, not the exact one.",
	},
	{
		icon: "weather-partly-cloudy",
		title: "Forecasts",
		text: "The weather service receives coordinates, and nothing that says who you are.",
	},
];

const CONTACT_STATEMENTS = [
	{
		icon: "card-account-details-outline",
		title: "Name, business, phone and e-mail",
		text: "Kept with your account. Your supplier's staff see them, to match your invoices and rebates. Other growers do not.",
	},
	{
		icon: "message-text-outline",
		title: "Sign-in codes",
		text: "When you ask for a code, your number goes to the service that sends the text.",
	},
];

const RETENTION_STATEMENTS = [
	{
		icon: "cellphone-lock",
		title: "On this phone",
		text: "A copy of your records, so Levee works without signal. It stays when you sign out, and no other account can open it.",
	},
	{
		icon: "trash-can-outline",
		title: "Until you delete your account",
		text: "That removes all of this. Your supplier keeps its invoices, with the name they were billed to.",
	},
];

export function PrivacyScreen() {
	return (
		<Screen>
			<ScreenHeader title="Your data" subtitle="What Levee keeps about you" />
			<ScrollPage>
				<StatementCard title="Location" statements={LOCATION_STATEMENTS} />
				<StatementCard title="Contact details" statements={CONTACT_STATEMENTS} />
				<StatementCard title="Where and how long" statements={RETENTION_STATEMENTS} />
			</ScrollPage>
		</Screen>
	);
}
