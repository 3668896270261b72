import { IconTile } from "../ui/IconTile";

const CATEGORY_TILES = {
	Seed: { icon: "barley", tone: "good" },
	Herbicide: { icon: "spray", tone: "info" },
	Fungicide: { icon: "shield-check-outline", tone: "brand" },
	Insecticide: { icon: "bug-outline", tone: "poor" },
	Fertilizer: { icon: "flask-outline", tone: "caution" },
	Other: { icon: "package-variant-closed", tone: "unknown" },
};

export function CategoryTile({ category, size }) {
	return <IconTile {...CATEGORY_TILES[category]} size={size} />;
}
