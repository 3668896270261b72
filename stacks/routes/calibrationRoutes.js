import { CalibrationRunScreen } from "../../screens/calibration/CalibrationRunScreen";
import { CalibrationScreen } from "../../screens/calibration/CalibrationScreen";
import { CalibrationWizardScreen } from "../../screens/calibration/CalibrationWizardScreen";
import { DrillDetailScreen } from "../../screens/calibration/DrillDetailScreen";
import { DrillEditorScreen } from "../../screens/calibration/DrillEditorScreen";

export const calibrationRoutes = {
	root: {
		Calibration: CalibrationScreen,
		CalibrationRun: CalibrationRunScreen,
		CalibrationWizard: CalibrationWizardScreen,
		DrillDetail: DrillDetailScreen,
		DrillEditor: DrillEditorScreen,
	},
};
