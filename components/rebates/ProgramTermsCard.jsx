import { isUnitProgram } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { shallowEqual, useSelector } from "react-redux";
import { selectRecord } from "../../store/records/recordsSelectors";
import { formatShortDate } from "../../utils/dateFormat";
import { CategoryTile } from "../products/CategoryTile";
import { CardHeader } from "../ui/CardHeader";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { describeProgramDates } from "./rebateText";

/** The dates and the products of `program`. */
export function ProgramTermsCard({ program, today }) {
	const navigation = useNavigation();
	const products = useSelector(
		(state) => program.productIds.map((id) => selectRecord(state, "products", id)).filter(Boolean),
		shallowEqual,
	);
	const productCaption = isUnitProgram(program)
		? `Counts when billed by the ${program.unit}`
		: "Counts toward this rebate";

	return (
		<RowCard header={<CardHeader title="How it works" />}>
			<ListRow
				leading={<IconTile icon="calendar-range" size={40} />}
				title={`Buy ${describeProgramDates(program, today)}`}
				subtitle="Less returns and void invoices"
			/>
			<ListRow
				leading={<IconTile icon="clock-outline" size={40} />}
				title={`Deadline ${formatShortDate(program.claimDeadline, today)}`}
				subtitle="Claims close at 11:59 pm Central"
			/>
			{products.map((product) => (
				<ListRow
					key={product.id}
					leading={<CategoryTile category={product.category} size={40} />}
					title={product.name}
					subtitle={productCaption}
					onPress={() => navigation.push("ProductDetail", { productId: product.id })}
				/>
			))}
		</RowCard>
	);
}
