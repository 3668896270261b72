let printFrame = null;

function removeSharedFiles() {
	printFrame?.remove();
	printFrame = null;
}

/** Opens the browser's print dialog, which can save the PDF, in place of the share sheet. */
export const previewPdf = {
	async sharePdf({ html }) {
		removeSharedFiles();
		const frame = Object.assign(document.createElement("iframe"), { hidden: true, srcdoc: html });
		frame.addEventListener("load", () => frame.contentWindow.print());
		printFrame = document.body.appendChild(frame);
	},
	removeSharedFiles,
};
