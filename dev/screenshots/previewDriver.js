import path from "node:path";
import { OUTPUT_DIRECTORY } from "../scripts/processes.js";
import { PREVIEW_URL } from "../scripts/servers.js";

const LAYOUTS = {
	390: { width: 390, height: 844, fontScale: 1 },
	320: { width: 320, height: 640, fontScale: 1 },
	430: { width: 430, height: 932, fontScale: 1 },
	"large-text": { width: 360, height: 780, fontScale: 1.3 },
};
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 45_000;
const BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_MS = 350;

// Inter stands in for the phone's system font, and is slightly wider than either platform's.
const FONT_FACES = {
	400: "Regular",
	500: "Medium",
	600: "SemiBold",
	700: "Bold",
	800: "ExtraBold",
	900: "Black",
};
const FONT_CSS = Object.entries(FONT_FACES)
	.map(
		([weight, face]) =>
			`@font-face { font-family: BlinkMacSystemFont; font-weight: ${weight}; src: local("Inter-${face}"); }`,
	)
	.join("");

export async function openPhonePage(browser) {
	const context = await browser.newContext({
		viewport: DEFAULT_VIEWPORT,
		deviceScaleFactor: 1.5,
		timezoneId: "America/Chicago",
		reducedMotion: "reduce",
	});
	context.setDefaultTimeout(ACTION_TIMEOUT_MS);
	// Cuts the page off from Metro's socket, so that a saved file does not reload it mid-scenario.
	await context.routeWebSocket(/.*/, () => {});
	const page = await context.newPage();
	const session = await context.newCDPSession(page);
	await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 24 } });
	return page;
}

// Runs in the page. Scales text as the phone's text size setting does: not icons or tab labels.
function scaleText(fontScale) {
	const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")];
	for (const element of elements) {
		if (element.dataset.fontSize === undefined) continue;
		element.style.fontSize = element.dataset.fontSize;
		delete element.dataset.fontSize;
	}
	if (fontScale === 1) return;

	const sizes = elements
		.filter((element) => !element.closest("[role=tablist]") && element.ariaHidden !== "true")
		.map((element) => [element, parseFloat(getComputedStyle(element).fontSize)]);
	for (const [element, fontSize] of sizes) {
		element.dataset.fontSize = element.style.fontSize;
		element.style.fontSize = `${fontSize * fontScale}px`;
	}
}

/** Returns the steps that a scenario takes. Text matches exactly, or by a RegExp. */
export function createPreviewDriver(page, { feature, layoutNames }) {
	function findByText(text) {
		const byLabel = page.getByLabel(text, { exact: true });
		// Screens lower in a stack and other tabs stay in the page, hidden from accessibility.
		return byLabel
			.or(page.getByText(text, { exact: true }))
			.and(page.locator(":visible:not([aria-hidden=true] *)"))
			.last();
	}

	async function setLayout({ width, height, fontScale }) {
		await page.setViewportSize({ width, height });
		await page.evaluate(scaleText, fontScale);
		await page.waitForTimeout(ANIMATION_MS);
	}

	return {
		findByText,

		/** Loads the preview, signed in as `login`, `{ email, password }`. `options` is in dev/preview/index.js. */
		async open(login = null, options = {}) {
			const previewOptions = {
				...options,
				login: login && { email: login.email, password: login.password },
			};
			const query = new URLSearchParams({ options: JSON.stringify(previewOptions) });
			await page.goto(`${PREVIEW_URL}/?${query}`, { timeout: BUNDLE_TIMEOUT_MS });
			await page.addStyleTag({
				content: `${FONT_CSS} * { outline: none !important; scrollbar-width: none; }`,
			});
		},

		/** Presses the topmost control with this text or accessibility label. */
		press: (text) => findByText(text).click(),
		fill: (label, text) =>
			page.getByRole("textbox", { name: label, exact: true }).last().fill(text),
		waitForText: (text) => findByText(text).waitFor(),
		openTab: (name) => page.getByRole("tab", { name }).click(),

		async openDrawerItem(label) {
			await page.getByRole("tablist").waitFor();
			await findByText("Open menu").click();
			await page.getByTestId("drawer").getByRole("button", { name: label }).click();
		},

		setOnline: (isOnline) => page.context().setOffline(!isOnline),
		/** Makes the requests whose URL matches `pattern` fail, or never answer. */
		failRequests: (pattern) => page.route(pattern, (route) => route.abort()),
		stallRequests: (pattern) => page.route(pattern, () => {}),

		/** Saves `output/screenshots/{layout}/{feature}-{name}.png`. `height` shows a whole long page. */
		async capture(name, { height } = {}) {
			for (const layoutName of layoutNames) {
				const layout = LAYOUTS[layoutName];
				await setLayout({ ...layout, height: height ?? layout.height });
				await page.screenshot({
					path: path.join(OUTPUT_DIRECTORY, "screenshots", layoutName, `${feature}-${name}.png`),
				});
			}
			await page.evaluate(scaleText, 1);
			await page.setViewportSize(DEFAULT_VIEWPORT);
		},
	};
}
