import { ArchivedFieldsScreen } from "../../screens/farms/ArchivedFieldsScreen";
import { BoundaryEditorScreen } from "../../screens/farms/BoundaryEditorScreen";
import { FarmDetailScreen } from "../../screens/farms/FarmDetailScreen";
import { FarmEditorScreen } from "../../screens/farms/FarmEditorScreen";
import { FarmsScreen } from "../../screens/farms/FarmsScreen";
import { FieldEditorScreen } from "../../screens/farms/FieldEditorScreen";

export const farmRoutes = {
	tab: { Farms: FarmsScreen, FarmDetail: FarmDetailScreen, ArchivedFields: ArchivedFieldsScreen },
	root: {
		FarmEditor: FarmEditorScreen,
		FieldEditor: FieldEditorScreen,
		BoundaryEditor: BoundaryEditorScreen,
	},
};
