import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { pdfService } from "./pdfService";

// jest-expo supplies an in-memory file system.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const printDirectory = new Directory(Paths.cache, "Print");

function listFileNames() {
	return printDirectory.exists ? printDirectory.list().map((file) => file.name) : [];
}

function shareInvoice(fileName = "Invoice-INV-1.pdf") {
	return pdfService.sharePdf({ html: "<p>Invoice</p>", fileName });
}

beforeEach(() => {
	shareAsync.mockReset();
	printToFileAsync.mockImplementation(async () => {
		const file = new File(printDirectory, "random-name.pdf");
		printDirectory.create({ idempotent: true });
		file.create();
		return { uri: file.uri };
	});
});

test("shares the PDF under fileName", async () => {
	await shareInvoice();

	expect(shareAsync).toHaveBeenCalledWith(
		expect.stringMatching(/\/Invoice-INV-1\.pdf$/),
		expect.objectContaining({ mimeType: "application/pdf" }),
	);
});

test("keeps only the latest PDF", async () => {
	await shareInvoice("Invoice-INV-1.pdf");
	await shareInvoice("Invoice-INV-2.pdf");

	expect(listFileNames()).toEqual(["Invoice-INV-2.pdf"]);
});

test("removeSharedFiles leaves no PDF", async () => {
	await shareInvoice();

	pdfService.removeSharedFiles();

	expect(listFileNames()).toEqual([]);
});

test("leaves no PDF when sharing fails", async () => {
	shareAsync.mockRejectedValue(new Error("no activity handles the intent"));

	await expect(shareInvoice()).rejects.toMatchObject({ code: "pdf-failed" });

	expect(listFileNames()).toEqual([]);
});
