/** Each key is also a key of `tones`. The icon gives a rating its shape. */
export const RATINGS = {
	good: { label: "Good", icon: "check-circle" },
	caution: { label: "Caution", icon: "alert" },
	poor: { label: "Poor", icon: "close-octagon" },
	unknown: { label: "No data", icon: "help-circle" },
};

/** `key` is a key of a day's `badges`. */
export const ACTIVITIES = [
	{ key: "spray", label: "Spray", icon: "sprinkler-variant" },
	{ key: "irrigate", label: "Irrigate", icon: "water-pump" },
	{ key: "fieldwork", label: "Fieldwork", icon: "tractor" },
	{ key: "harvest", label: "Harvest", icon: "barley" },
];

/** Returns "Spray Poor, Irrigate Good, …", for a screen reader. */
export function describeBadges(badges) {
	return ACTIVITIES.map(({ key, label }) => `${label} ${RATINGS[badges[key].rating].label}`).join(
		", ",
	);
}
