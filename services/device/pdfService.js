import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { ServiceError } from "../errors";

// expo-print writes every PDF into this directory of the cache.
const PRINT_DIRECTORY_NAME = "Print";
// In points. Only iOS reads these; Android takes its margins from the document's @page rule.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function removeSharedFiles() {
	try {
		const directory = new Directory(Paths.cache, PRINT_DIRECTORY_NAME);
		if (directory.exists) directory.delete();
	} catch {
		// A failed removal must not block a launch or a sign-out. The next call repeats it.
	}
}

export const pdfService = {
	/**
	 * Prints `html` to a PDF named `fileName`, and opens the share sheet. Rejects with the code
	 * "pdf-failed". The file stays until removeSharedFiles, because on Android the receiving app can
	 * read it after the share sheet has closed.
	 */
	async sharePdf({ html, fileName }) {
		removeSharedFiles();
		try {
			// A fixed textZoom keeps Android's text size setting out of the page layout.
			const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS, textZoom: 100 });
			const namedFile = new File(Paths.cache, PRINT_DIRECTORY_NAME, fileName);
			await new File(uri).move(namedFile);
			await shareAsync(namedFile.uri, {
				mimeType: "application/pdf",
				UTI: "com.adobe.pdf",
				dialogTitle: fileName,
			});
		} catch (error) {
			removeSharedFiles();
			throw new ServiceError("pdf-failed", `sharing fileName=${fileName} failed: ${error.message}`);
		}
	},

	/** Removes every PDF that sharePdf has made. */
	removeSharedFiles,
};
