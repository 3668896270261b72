import {
	approvedAmountSchema,
	calculateRebateProgress,
	canChangeClaimStatus,
	claimNoteSchema,
	createRebateProgramSchema,
	getClaimId,
	getProgramPhase,
	getRebateDate,
	getRebateTerms,
	idSchema,
	isDecisionNoteRequired,
	listProgramInvoiceFilters,
} from "@levee/domain";
import { FieldValue } from "firebase-admin/firestore";
import * as v from "valibot";
import { assertAccountActive, createRefusal, defineCallable } from "../callable.js";

const programSchema = createRebateProgramSchema({ id: idSchema });
const growerClaimSchema = v.object({ programId: idSchema, note: claimNoteSchema });
const paymentSchema = v.object({ claimId: idSchema });
const decisionSchema = v.object({
	claimId: idSchema,
	// The submission that was reviewed, so that a stale screen cannot decide a later one.
	submissionCount: v.pipe(v.number(), v.integer()),
	decision: v.picklist(["approved", "rejected"]),
	amountApproved: v.nullish(approvedAmountSchema),
	note: claimNoteSchema,
});

function createRuleRefusal(reason, message) {
	return createRefusal("failed-precondition", reason, message);
}

function assertStatusChange(claim, nextStatus) {
	if (canChangeClaimStatus(claim, nextStatus)) return;
	const message = `claim.status cannot change from ${claim.status} to ${nextStatus}`;
	throw createRuleRefusal("illegalTransition", message);
}

function assertThresholdMet(program, { isThresholdMet, progress }) {
	if (isThresholdMet) return;
	const message = `progress=${progress} is below threshold=${program.threshold}`;
	throw createRuleRefusal("belowThreshold", message);
}

function assertBeforeDeadline(program, nowMs) {
	const rebateDate = getRebateDate(nowMs);
	if (getProgramPhase(program, rebateDate) !== "closed") return;
	const message = `date=${rebateDate} is after claimDeadline=${program.claimDeadline}`;
	throw createRuleRefusal("deadlinePassed", message);
}

async function getRequiredData(transaction, reference, missingReason) {
	const snapshot = await transaction.get(reference);
	if (snapshot.exists) return snapshot.data();
	throw createRefusal("not-found", missingReason, `${reference.path} does not exist`);
}

function createClaimResult(reference, { status, amountEstimated, amountApproved }) {
	return { claimId: reference.id, status, amountEstimated, amountApproved };
}

export function createRebateFunctions({ db, getNowMs }) {
	function getProgram(transaction, programId) {
		return getRequiredData(transaction, db.doc(`rebatePrograms/${programId}`), "programNotFound");
	}

	async function measureProgress(transaction, program, growerId) {
		const query = listProgramInvoiceFilters(program, growerId).reduce(
			(invoices, filter) => invoices.where(...filter),
			db.collection("invoices").orderBy("issueDate", "desc"),
		);
		const { docs } = await transaction.get(query);
		const invoices = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
		return calculateRebateProgress(program, invoices);
	}

	/** Applies `changes` to `claim`, and records a new status in its history with `historyNote`. */
	function writeClaim(transaction, reference, { claim, changes, historyNote = null }) {
		const updatedAt = getNowMs();
		const history = [...(claim?.history ?? [])];
		if (changes.status !== claim?.status) {
			history.push({ status: changes.status, at: updatedAt, note: historyNote });
		}
		const nextClaim = { ...claim, ...changes, history, updatedAt };
		transaction.set(reference, { ...nextClaim, syncedAt: FieldValue.serverTimestamp() });
		return createClaimResult(reference, nextClaim);
	}

	async function saveRebateProgram({ input: { id, ...program } }) {
		const products = await db.getAll(
			...program.productIds.map((productId) => db.doc(`products/${productId}`)),
		);
		const missingProduct = products.find((snapshot) => !snapshot.exists);
		if (missingProduct) {
			const message = `${missingProduct.ref.path} does not exist`;
			throw createRefusal("not-found", "productNotFound", message);
		}
		await db
			.doc(`rebatePrograms/${id}`)
			.set({ ...program, syncedAt: FieldValue.serverTimestamp() });
		return { programId: id };
	}

	/** Writes the caller's claim as `status`, "draft" or "submitted", from the current invoices. */
	function saveGrowerClaim({ input: { programId, note }, uid }, status) {
		const reference = db.doc(`rebateClaims/${getClaimId(programId, uid)}`);
		const isSubmission = status === "submitted";

		return db.runTransaction(async (transaction) => {
			// Read again in the transaction, so that no claim is written after a deletion has started.
			const profile = (await transaction.get(db.doc(`users/${uid}`))).data();
			assertAccountActive(profile, uid);
			const claim = (await transaction.get(reference)).data();
			const isRepeat = claim?.status === "submitted" && isSubmission && claim.growerNote === note;
			if (isRepeat) return createClaimResult(reference, claim);

			assertStatusChange(claim, status);
			const program = await getProgram(transaction, programId);
			assertBeforeDeadline(program, getNowMs());
			const progress = await measureProgress(transaction, program, uid);
			if (isSubmission) assertThresholdMet(program, progress);

			const changes = {
				programId,
				growerId: uid,
				businessName: profile.businessName,
				terms: getRebateTerms(program),
				invoiceIds: progress.invoiceIds,
				progress: progress.progress,
				amountEstimated: progress.estimatedAmount,
				amountApproved: null,
				status,
				growerNote: note,
				note: null,
				hasVoidedInvoice: false,
				submissionCount: (claim?.submissionCount ?? 0) + (isSubmission ? 1 : 0),
			};
			const historyNote = isSubmission ? note : null;
			return writeClaim(transaction, reference, { claim, changes, historyNote });
		});
	}

	/** Runs `update(transaction, reference, claim)` on a claim of someone other than the caller. */
	function updateClaimAsStaff({ input: { claimId }, uid }, update) {
		const reference = db.doc(`rebateClaims/${claimId}`);
		return db.runTransaction(async (transaction) => {
			const claim = await getRequiredData(transaction, reference, "claimNotFound");
			if (claim.growerId === uid) {
				throw createRefusal("permission-denied", "ownClaim", `claim.growerId is the caller ${uid}`);
			}
			return update(transaction, reference, claim);
		});
	}

	function decideClaim(request) {
		const { submissionCount, decision, note } = request.input;
		return updateClaimAsStaff(request, async (transaction, reference, claim) => {
			if (claim.submissionCount !== submissionCount) {
				const message = `submissionCount=${submissionCount} is not ${claim.submissionCount}`;
				throw createRuleRefusal("claimResubmitted", message);
			}
			const isApproval = decision === "approved";
			const amountApproved = isApproval
				? (request.input.amountApproved ?? claim.amountEstimated)
				: null;
			const changes = { status: decision, amountApproved, note };
			const isRepeat = Object.entries(changes).every(([key, value]) => claim[key] === value);
			if (isRepeat) return createClaimResult(reference, claim);

			assertStatusChange(claim, decision);
			if (!note && isDecisionNoteRequired(claim, { decision, amountApproved })) {
				const message = `note is required for decision=${decision}, amountApproved=${amountApproved}`;
				throw createRefusal("invalid-argument", "noteRequired", message);
			}
			if (isApproval) {
				const program = await getProgram(transaction, claim.programId);
				assertThresholdMet(program, await measureProgress(transaction, program, claim.growerId));
			}
			return writeClaim(transaction, reference, { claim, changes, historyNote: note });
		});
	}

	function markClaimPaid(request) {
		return updateClaimAsStaff(request, (transaction, reference, claim) => {
			if (claim.status === "paid") return createClaimResult(reference, claim);
			assertStatusChange(claim, "paid");
			return writeClaim(transaction, reference, { claim, changes: { status: "paid" } });
		});
	}

	const growerAccess = { db, access: "account", schema: growerClaimSchema };
	const staffAccess = { db, access: "staff" };
	return {
		saveRebateProgram: defineCallable({ ...staffAccess, schema: programSchema }, saveRebateProgram),
		saveClaimDraft: defineCallable(growerAccess, (request) => saveGrowerClaim(request, "draft")),
		submitClaim: defineCallable(growerAccess, (request) => saveGrowerClaim(request, "submitted")),
		decideClaim: defineCallable({ ...staffAccess, schema: decisionSchema }, decideClaim),
		markClaimPaid: defineCallable({ ...staffAccess, schema: paymentSchema }, markClaimPaid),
	};
}
