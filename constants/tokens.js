// Every color of the app is here. LOOK.md says where each one is used.

export const colors = {
	page: "#D6E3F3",
	card: "#FFFFFF",
	sheet: "#F1F5F9",
	text: "#0F172A",
	textSecondary: "rgba(15, 23, 42, 0.66)",
	placeholder: "rgba(15, 23, 42, 0.58)",
	border: "rgba(15, 23, 42, 0.16)",
	hairline: "rgba(15, 23, 42, 0.08)",
	inset: "rgba(15, 23, 42, 0.045)",
	scrim: "rgba(3, 22, 51, 0.55)",
	transparent: "transparent",

	navy: "#031633",
	action: "#052C65",
	selected: "#084298",
	rain: "#0A58CA",

	accent: "#72E6A1",
	onDark: "#FFFFFF",
	onDarkSecondary: "#CFE2FF",
	onDarkMuted: "rgba(255, 255, 255, 0.7)",
	onDarkFill: "rgba(255, 255, 255, 0.13)",
	onDarkHairline: "rgba(255, 255, 255, 0.18)",
	onDarkError: "#FFB4AB",

	fieldFill: "#8FD6A8",
	fieldTile: "#E4F2E9",
	mapControl: "rgba(15, 23, 20, 0.72)",
	mapBoundary: "#22C55E",
	mapBoundaryFill: "rgba(34, 197, 94, 0.28)",
	mapInvalid: "#FF5A4F",
	mapInvalidFill: "rgba(255, 90, 79, 0.24)",
	mapNeighbor: "rgba(255, 255, 255, 0.85)",
	mapNeighborFill: "rgba(255, 255, 255, 0.16)",

	sun: "#FFC533",
	sunRay: "#F7B500",
	moon: "#F4D77B",
	cloudLight: "#B9CCE6",
	cloud: "#9DB2CE",
	cloudDark: "#6B7FA0",
	temperatureLow: "#FFD166",
	temperatureLine: "#F59E0B",
	temperatureHigh: "#F97316",
	water: "#9EC5FE",
	soil: "#B98A5A",
	grain: "#E9C46A",
};

/** Status colors. `text` on `fill` has a contrast of at least 4.5; `solid` is for bars. */
export const tones = {
	good: { text: "#166534", fill: "#DCF3E4", solid: "#22A559" },
	caution: { text: "#7A5B00", fill: "#FFF1BF", solid: "#F2B705" },
	poor: { text: "#B42318", fill: "#FBE3E0", solid: "#D92D20" },
	info: { text: "#1D4ED8", fill: "#E4ECFD", solid: "#084298" },
	unknown: { text: "#475569", fill: "#EBEEF2", solid: "#94A3B8" },
	offline: { text: "#7A5B00", fill: "#FFF7ED", solid: "#F0D5AE" },
	brand: { text: "#052C65", fill: "#E8EEF7", solid: "#052C65" },
	accent: { text: "#031633", fill: "#72E6A1", solid: "#72E6A1" },
};

/** Stops from the top left to the bottom right. */
export const gradients = {
	brand: ["#031633", "#052C65", "#084298"],
	day: ["#031633", "#063A85", "#0A58CA"],
	night: ["#020B1C", "#0A1A3F", "#1E2A5E"],
	rain: ["#0B1F38", "#1F3D5F", "#36587F"],
	stale: ["#1E293B", "#334155", "#475569"],
};

export const typography = {
	display: { fontSize: 68, fontWeight: "700", letterSpacing: -2.5 },
	figure: { fontSize: 34, fontWeight: "800", letterSpacing: -1 },
	title: { fontSize: 23, fontWeight: "900", letterSpacing: -0.5 },
	stat: { fontSize: 20, fontWeight: "800", letterSpacing: -0.4 },
	heading: { fontSize: 16, fontWeight: "800", letterSpacing: -0.2 },
	input: { fontSize: 16, fontWeight: "600" },
	strong: { fontSize: 14, fontWeight: "800" },
	body: { fontSize: 14, fontWeight: "600" },
	secondary: { fontSize: 13, fontWeight: "600", color: colors.textSecondary },
	label: { fontSize: 12, fontWeight: "800" },
	overline: {
		fontSize: 12,
		fontWeight: "800",
		letterSpacing: 0.3,
		textTransform: "uppercase",
		color: colors.textSecondary,
	},
};

export const radii = { card: 22, control: 18, tile: 16, badge: 12, sheet: 30, round: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = { touchTarget: 44, input: 50, button: 52, drawer: 292 };

export const shadows = {
	card: "0 8px 14px rgba(0, 0, 0, 0.05)",
	floating: "0 8px 18px rgba(3, 22, 51, 0.28)",
};

/** The largest system text scale that the layouts hold without clipping. */
export const MAX_FONT_SCALE = 1.3;
