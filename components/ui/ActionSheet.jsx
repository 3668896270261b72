import { tones } from "../../constants/tokens";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { RowCard } from "./RowCard";
import { Sheet } from "./Sheet";

/** A menu of `actions`, `[{ icon, label, description, isDestructive, onPress }]`. It closes first. */
export function ActionSheet({ title, subtitle, actions, onClose }) {
	function runAction(action) {
		onClose();
		action.onPress();
	}

	return (
		<Sheet title={title} subtitle={subtitle} onClose={onClose}>
			<RowCard>
				{actions.map((action) => (
					<ListRow
						key={action.label}
						leading={
							<IconTile
								icon={action.icon}
								tone={action.isDestructive ? "poor" : "brand"}
								size={40}
							/>
						}
						title={action.label}
						titleColor={action.isDestructive ? tones.poor.text : undefined}
						subtitle={action.description}
						trailing={null}
						onPress={() => runAction(action)}
					/>
				))}
			</RowCard>
		</Sheet>
	);
}
