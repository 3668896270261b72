import path from "node:path";
import { chromium } from "playwright-core";
import { MARK_SHAPES } from "../../constants/mark.js";
import { colors, gradients } from "../../constants/tokens.js";
import { findChromium } from "./prerequisites.js";
import { ROOT_DIRECTORY } from "./processes.js";

// `scale` is the mark's share of the image. Android masks all but the middle 61% of its icon.
const IMAGES = [
	{
		name: "icon",
		size: 1024,
		scale: 0.68,
		background: `linear-gradient(150deg, ${gradients.brand})`,
	},
	{ name: "adaptive-icon", size: 1024, scale: 0.46 },
	{ name: "splash-icon", size: 1024, scale: 0.62 },
	{ name: "notification-icon", size: 96, scale: 0.95, filter: "brightness(0) invert(1)" },
];

function renderShape({ d, transform = "", fill, stroke = colors.transparent, strokeWidth = 0 }) {
	return `<path d="${d}" transform="${transform}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, scale, background = "none", filter = "none" } of IMAGES) {
	const page = await browser.newPage({ viewport: { width: size, height: size } });
	await page.setContent(`
		<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
			<svg viewBox="0 0 100 100" width="${size * scale}" style="filter: ${filter}">${MARK_SHAPES.map(renderShape).join("")}</svg>
		</body>`);
	await page.screenshot({
		path: path.join(ROOT_DIRECTORY, "assets", `${name}.png`),
		omitBackground: true,
	});
}
await browser.close();
