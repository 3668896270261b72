rules_version = '2';

// docs/architecture.md lists who reads and writes each collection. A path with no match, such as
// weatherCache, phoneCodes or rateLimits, is closed to every client.
service cloud.firestore {
	match /databases/{database}/documents {
		function isSignedIn() {
			return request.auth != null;
		}

		function isUser(uid) {
			return isSignedIn() && request.auth.uid == uid;
		}

		// Fails, and so denies, when the caller has no profile.
		function getProfile() {
			return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
		}

		// The claim outlives a demotion by up to an hour, so the profile must agree with it.
		function isStaff() {
			return isSignedIn() && request.auth.token.get('role', '') == 'staff' && getProfile().role == 'staff';
		}

		function isAccountActive() {
			return getProfile().deletionStartedAt == null;
		}

		function isText(value, minLength, maxLength) {
			return value is string && value.size() >= minLength && value.size() <= maxLength;
		}

		function isNumber(value, min, max) {
			return value is number && value >= min && value <= max;
		}

		function isInteger(value, min, max) {
			return value is int && value >= min && value <= max;
		}

		function isPositive(value, max) {
			return value is number && value > 0 && value <= max;
		}

		function hasExactKeys(data, recordKeys) {
			let keys = recordKeys.concat(['ownerId', 'updatedAt', 'deletedAt', 'syncedAt']);
			return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
		}

		// Last write wins by time of edit. An equal updatedAt passes, so a retry succeeds.
		function isOwnerEdit(data) {
			return isUser(data.ownerId)
				&& (resource == null || (isUser(resource.data.ownerId) && data.updatedAt >= resource.data.updatedAt))
				&& isInteger(data.updatedAt, 0, request.time.toMillis() + 5 * 60 * 1000)
				&& (data.deletedAt == null || data.deletedAt is int)
				&& data.syncedAt == request.time
				&& isAccountActive();
		}

		function isFarm(data) {
			return hasExactKeys(data, ['name', 'sortOrder', 'createdAt'])
				&& isText(data.name, 1, 60)
				&& data.sortOrder is int
				&& data.createdAt is int;
		}

		function isPoint(point) {
			return isNumber(point.lat, -90, 90) && isNumber(point.lon, -180, 180);
		}

		// Rules have no loops, so only the first and last boundary points are checked.
		function isBoundary(points) {
			return points is list && points.size() >= 3 && points.size() <= 500
				&& isPoint(points[0]) && isPoint(points[points.size() - 1]);
		}

		function isField(data) {
			return hasExactKeys(data, [
					'farmId', 'name', 'crop', 'variety', 'acres', 'isAcresOverridden', 'plantingDate',
					'lat', 'lon', 'boundary', 'archived'
				])
				&& isText(data.farmId, 1, 64)
				&& isText(data.name, 1, 60)
				&& isText(data.crop, 1, 60)
				&& (data.variety == null || isText(data.variety, 1, 60))
				&& isNumber(data.acres, 0.1, 10000)
				&& data.isAcresOverridden is bool
				&& (data.plantingDate == null || data.plantingDate.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'))
				&& ((data.lat == null && data.lon == null) || isPoint(data))
				&& (data.boundary == null || isBoundary(data.boundary))
				&& data.archived is bool;
		}

		function hasDrillMeasurements(data) {
			return isInteger(data.openers, 1, 96)
				&& isNumber(data.rowSpacingIn, 4, 30)
				&& isNumber(data.wheelCircFt, 1, 30)
				&& isNumber(data.targetRateLbAc, 1, 500);
		}

		function isDrill(data) {
			return hasExactKeys(data, ['name', 'openers', 'rowSpacingIn', 'wheelCircFt', 'targetRateLbAc'])
				&& isText(data.name, 1, 60)
				&& hasDrillMeasurements(data);
		}

		function isCalibrationRun(data) {
			return hasExactKeys(data, [
					'drillId', 'fieldId', 'openers', 'sampledOpenerCount', 'rowSpacingIn', 'wheelCircFt',
					'targetRateLbAc', 'turns', 'seedLb', 'areaAc', 'rateLbAc', 'gateSetting', 'createdAt'
				])
				&& isText(data.drillId, 1, 64)
				&& (data.fieldId == null || isText(data.fieldId, 1, 64))
				&& hasDrillMeasurements(data)
				&& isInteger(data.sampledOpenerCount, 1, data.openers)
				&& isInteger(data.turns, 1, 200)
				&& isPositive(data.seedLb, 1000)
				&& isPositive(data.areaAc, 34)
				&& isPositive(data.rateLbAc, 200000000)
				&& (data.gateSetting == null || isText(data.gateSetting, 1, 60))
				&& data.createdAt is int;
		}

		function isProfileEdit(data) {
			return data.diff(resource.data).affectedKeys()
					.hasOnly(['name', 'businessName', 'phone', 'units', 'notificationSettings', 'searchTerms', 'syncedAt'])
				&& isText(data.name, 1, 60)
				&& isText(data.businessName, 1, 60)
				&& data.phone.matches('[+]1[0-9]{10}')
				&& data.searchTerms is list && data.searchTerms.size() <= 200
				&& data.units in ['imperial', 'metric']
				&& data.notificationSettings.keys().hasOnly(['rebateDeadlines', 'invoicesDue'])
				&& data.notificationSettings.rebateDeadlines is bool
				&& data.notificationSettings.invoicesDue is bool
				&& data.syncedAt == request.time;
		}

		match /users/{uid} {
			allow read: if isUser(uid) || isStaff();
			allow update: if isUser(uid) && resource.data.deletionStartedAt == null && isProfileEdit(request.resource.data);
		}

		match /farms/{id} {
			allow read: if isUser(resource.data.ownerId);
			allow create, update: if isOwnerEdit(request.resource.data) && isFarm(request.resource.data);
		}

		match /fields/{id} {
			allow read: if isUser(resource.data.ownerId);
			allow create, update: if isOwnerEdit(request.resource.data) && isField(request.resource.data);
		}

		match /drills/{id} {
			allow read: if isUser(resource.data.ownerId);
			allow create, update: if isOwnerEdit(request.resource.data) && isDrill(request.resource.data);
		}

		match /calibrationRuns/{id} {
			allow read: if isUser(resource.data.ownerId);
			allow create, update: if isOwnerEdit(request.resource.data) && isCalibrationRun(request.resource.data);
		}

		match /{collection}/{id} {
			allow read: if collection in ['products', 'rebatePrograms', 'futuresQuotes', 'cashBids'] && isSignedIn();
			allow read: if collection in ['invoices', 'rebateClaims', 'recommendations']
				&& (isUser(resource.data.growerId) || isStaff());
		}
	}
}
