import { sumAcres } from "@levee/domain";
import { formatNumber } from "../../utils/numberFormat";
import { StatTiles } from "../ui/StatTiles";
import { AREA_UNIT_NAMES, formatAreaValue } from "./farmFormat";

/** The count and area of the active `fields`, and a tile that opens the archived ones. */
export function FieldStats({ fields, archivedCount, units, onOpenArchived }) {
	const stats = [
		{ label: fields.length === 1 ? "Field" : "Fields", value: formatNumber(fields.length) },
		{ label: AREA_UNIT_NAMES[units].label, value: formatAreaValue(sumAcres(fields), units) },
		{ label: "Archived", value: formatNumber(archivedCount), onPress: onOpenArchived },
	];
	return <StatTiles stats={stats} />;
}
