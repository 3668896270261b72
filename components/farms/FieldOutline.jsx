import { memo } from "react";
import { OutlineTile } from "./OutlineTile";

const PADDING_RATIO = 0.22;

/** A tile with the shape of `boundary`, or with `icon` when it is null. */
export const FieldOutline = memo(function FieldOutline({ boundary, size = 60, icon = "sprout" }) {
	return (
		<OutlineTile
			boundaries={boundary ? [boundary] : []}
			size={size}
			padding={size * PADDING_RATIO}
			strokeWidth={size < 48 ? 1.5 : 2}
			icon={icon}
		/>
	);
});
