import { addCalendarDays } from "@levee/domain";
import { formatCalendarDate, getPhoneDate } from "../../utils/dateFormat";
import { formatMoney } from "../../utils/numberFormat";

const REBATE_NOTICE_DAYS = [14, 3, 1];
const INVOICE_NOTICE_DAYS = 3;
const REMINDER_TIME = "08:00:00";
// iOS keeps only this many scheduled notifications for an app.
const MAX_REMINDER_COUNT = 64;

/** Returns the instant of REMINDER_TIME, in the phone's time zone, `dayCount` days before `date`. */
function getFireTime(date, dayCount) {
	return new Date(`${addCalendarDays(date, -dayCount)}T${REMINDER_TIME}`).getTime();
}

const formatDay = (date) => formatCalendarDate(date, "EEEE, MMM d");

// A reminder can fire after a payment or a claim that this phone has not pulled, so its text must
// hold in both cases.

function createRebateReminders({ program, progress, canSubmit }) {
	const deadline = formatDay(program.claimDeadline);
	return REBATE_NOTICE_DAYS.map((dayCount) => ({
		id: `rebate-${program.id}-${dayCount}`,
		title: dayCount === 1 ? "Rebate deadline tomorrow" : `Rebate deadline in ${dayCount} days`,
		body: canSubmit
			? `${program.name}: if you have not yet, claim about ${formatMoney(progress.estimatedAmount)} by ${deadline}.`
			: `${program.name}: claims close ${deadline}. See where you stand.`,
		fireAt: getFireTime(program.claimDeadline, dayCount),
		route: { name: "ProgramDetail", params: { programId: program.id } },
	}));
}

function createInvoiceReminder({ id, number, total, dueDate }) {
	return {
		id: `invoice-${id}`,
		title: `Invoice due date in ${INVOICE_NOTICE_DAYS} days`,
		body: `If ${number} is still open, ${formatMoney(total)} is due ${formatDay(dueDate)}.`,
		fireAt: getFireTime(dueDate, INVOICE_NOTICE_DAYS),
		route: { name: "InvoiceDetail", params: { invoiceId: id } },
	};
}

/** Returns the reminders after `nowMs` that `settings` allow, soonest first. */
export function planReminders({ invoices, rebateSummaries, settings, nowMs }) {
	const today = getPhoneDate(nowMs);
	const openRebates = rebateSummaries.filter(({ isClaimOpen }) => isClaimOpen);
	// An invoice of returns has a negative total, and nothing to pay.
	const payableInvoices = invoices.filter(
		({ status, total, dueDate }) => status === "open" && total > 0 && dueDate > today,
	);
	return [
		...(settings.rebateDeadlines ? openRebates.flatMap(createRebateReminders) : []),
		...(settings.invoicesDue ? payableInvoices.map(createInvoiceReminder) : []),
	]
		.filter(({ fireAt }) => fireAt > nowMs)
		.sort((first, second) => first.fireAt - second.fireAt)
		.slice(0, MAX_REMINDER_COUNT);
}
