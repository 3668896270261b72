import { getProgramPhase, getRebateDate } from "@levee/domain";
import { useSelector } from "react-redux";
import { StaffProgramCard } from "../../components/rebates/StaffProgramCard";
import { EmptyState } from "../../components/ui/EmptyState";
import { FloatingButton } from "../../components/ui/FloatingButton";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import { useServerNow } from "../../hooks/useServerNow";
import { selectPrograms } from "../../store/rebates/rebateSelectors";
import { formatCount } from "../../utils/numberFormat";

export function StaffProgramsScreen({ navigation }) {
	const source = useCollections(["rebatePrograms"]);
	const programs = useSelector(selectPrograms);
	const today = getRebateDate(useServerNow());
	const hasPrograms = programs.length > 0;
	const openEditor = () => navigation.navigate("ProgramEditor");

	return (
		<Screen>
			<ScreenHeader
				title="Programs"
				subtitle={hasPrograms ? formatCount(programs.length, "rebate program") : undefined}
			/>
			<ListPage
				hasFloatingButton
				source={source}
				data={programs}
				renderItem={({ item }) => (
					<StaffProgramCard program={item} phase={getProgramPhase(item, today)} today={today} />
				)}
				empty={
					<EmptyState
						icon="tag-outline"
						title="No programs yet"
						message="Offer a rebate, and every grower sees their progress toward it."
						actionLabel="New program"
						actionIcon="plus"
						onAction={openEditor}
					/>
				}
			/>
			{hasPrograms ? <FloatingButton label="New program" onPress={openEditor} /> : null}
		</Screen>
	);
}
