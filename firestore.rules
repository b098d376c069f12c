rules_version = '2';

// A client writes only documents that it owns. Every other change is made by a Cloud Function or by
// the company's platform, which use the Admin SDK. The size limits equal those in src/domain/schemas.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // An ID token outlives a deactivation or a role change, so the users document must agree with it.
    function hasRole(roles) {
      let user = get(getPath('users', request.auth.uid)).data;
      return user.active == true && user.role == request.auth.token.role && user.role in roles;
    }

    function isActive() {
      return request.auth != null && hasRole(['crew', 'planner', 'admin']);
    }

    function isPlanner() {
      return request.auth != null && hasRole(['planner', 'admin']);
    }

    function isOwner(data) {
      return isActive() && data.userId == request.auth.uid;
    }

    // A transaction reads a document before it creates it.
    function isMissing() {
      return resource == null && isActive();
    }

    function isName(value) {
      return value is string && value.size() <= 200;
    }

    function isText(value) {
      return value is string && value.size() <= 2000;
    }

    function isId(value) {
      return isName(value) && value.matches('[^/]+');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    // timestamp.date() fails on a date that does not exist, such as 2027-02-30.
    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) is timestamp;
    }

    function isTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isOwnMediaKey(value, collection, extension) {
      return isName(value)
        && value.matches(collection + '/[^/]+/[A-Za-z0-9-]+[.]' + extension)
        && value.split('/')[1] == request.auth.uid;
    }

    function hasNewVersion() {
      let data = request.resource.data;
      return data.updatedAt == request.time
        && data.recentMutationIds is list
        && data.recentMutationIds.size() <= 20
        && data.recentMutationIds.join('').size() <= 20 * 200;
    }

    function isOwnCreate(fields) {
      return isOwner(request.resource.data)
        && request.resource.data.keys()
          .hasOnly(fields.concat(['userId', 'updatedAt', 'recentMutationIds']))
        && hasNewVersion();
    }

    function getAffectedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Fields outside `fields`, which include userId and the platform's own, must stay as they are.
    function isOwnUpdate(fields) {
      return isOwner(resource.data)
        && getAffectedKeys().hasOnly(fields.concat(['updatedAt', 'recentMutationIds']))
        && hasNewVersion();
    }

    // An update adds the schema fields that the stored document lacks, with their default values.
    function isUnchanged(field, defaultValue) {
      return request.resource.data[field] == resource.data.get(field, defaultValue);
    }

    function isTimerRunning(entry) {
      return entry.running == true && entry.get('deleted', false) == false;
    }

    function isPending(data) {
      return data.status == 'pending' && data.decisionComment == null;
    }

    match /{collection}/{id} {
      allow read: if collection in ['profiles', 'projects', 'callsheets', 'tasks', 'items',
        'vehicles', 'damageReports', 'odometerLogs'] && isActive();
    }

    match /users/{userId} {
      function hasValidPushTokens(tokens) {
        let addedTokens = tokens.removeAll(resource.data.get('pushTokens', [])).join(' ');
        return tokens.size() <= 100
          && addedTokens.size() <= 8192
          && addedTokens.matches('((apns|apns-sandbox|fcm):[^ ]+( |$))*');
      }

      function isOwnTimerRunningAfter(entryId) {
        let path = getPath('timeEntries', entryId);
        return existsAfter(path)
          && getAfter(path).data.userId == userId
          && isTimerRunning(getAfter(path).data);
      }

      function canSetRunningTimeEntryId(entryId) {
        let previousId = resource.data.get('runningTimeEntryId', null);
        return (previousId == null || !isOwnTimerRunningAfter(previousId))
          && (entryId == null || (isId(entryId) && isOwnTimerRunningAfter(entryId)));
      }

      function isValidUpdate(data, keys) {
        return keys.hasOnly(['pushTokens', 'locale', 'runningTimeEntryId'])
          && (!('pushTokens' in keys) || hasValidPushTokens(data.pushTokens))
          && (!('locale' in keys) || data.locale in ['en', 'nl'])
          && (!('runningTimeEntryId' in keys) || canSetRunningTimeEntryId(data.runningTimeEntryId));
      }

      // The app learns of a deactivation or a role change from this document.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isPlanner();
      allow update: if isActive() && request.auth.uid == userId
        && isValidUpdate(request.resource.data, getAffectedKeys());
    }

    match /shifts/{shiftId} {
      allow get: if isMissing();
      allow read: if isOwner(resource.data) || isPlanner();
    }

    match /timeEntries/{entryId} {
      function getFields() {
        return ['projectId', 'shiftId', 'date', 'start', 'end', 'breakMinutes', 'breakStartedAt',
          'running', 'note', 'reviewStatus', 'reviewComment', 'deleted'];
      }

      function hasValidDuration(entry) {
        return entry.end is timestamp
          && entry.end - entry.start <= duration.value(24, 'h')
          && entry.end - entry.start > duration.value(entry.breakMinutes, 'm');
      }

      function isValidEdit(entry) {
        return isOptionalId(entry.projectId) && isOptionalId(entry.shiftId)
          && isDate(entry.date) && entry.start is timestamp
          && entry.breakMinutes is int && entry.breakMinutes >= 0 && entry.breakMinutes < 1000000
          && (entry.breakStartedAt == null || entry.breakStartedAt is timestamp)
          && entry.running is bool && (entry.running ? entry.end == null : hasValidDuration(entry))
          && isText(entry.note) && entry.deleted is bool
          && entry.reviewStatus == 'none' && entry.reviewComment == null;
      }

      function changesOnlyDeleted() {
        return request.resource.data.deleted is bool
          && !getAffectedKeys().hasAny(['date', 'start', 'breakMinutes', 'running'])
          && isUnchanged('projectId', null) && isUnchanged('shiftId', null)
          && isUnchanged('end', null) && isUnchanged('breakStartedAt', null)
          && isUnchanged('note', '')
          && isUnchanged('reviewStatus', 'none') && isUnchanged('reviewComment', null);
      }

      // runningTimeEntryId cannot move while its entry runs, so a user has one running entry.
      function keepsSingleTimer() {
        return !isTimerRunning(request.resource.data)
          || (resource != null && isTimerRunning(resource.data))
          || getAfter(getPath('users', request.auth.uid)).data.runningTimeEntryId == entryId;
      }

      allow get: if isMissing();
      allow read: if isOwner(resource.data) || isPlanner();
      allow create: if isOwnCreate(getFields()) && isValidEdit(request.resource.data)
        && keepsSingleTimer();
      allow update: if isOwnUpdate(getFields())
        && (changesOnlyDeleted() || isValidEdit(request.resource.data))
        && keepsSingleTimer();
    }

    match /availability/{availabilityId} {
      function getEditableFields() {
        return ['kind', 'from', 'to', 'reason', 'status', 'decisionComment'];
      }

      function isValid(data) {
        return isText(data.reason) && isPending(data) && (data.kind == 'partial'
          ? isTime(data.from) && isTime(data.to)
          : data.kind in ['available', 'unavailable'] && data.from == null && data.to == null);
      }

      // These ids are predictable, so reading a missing one would reveal a colleague's days.
      allow get: if isMissing()
        && availabilityId[0:availabilityId.size() - 10] == request.auth.uid + '_';
      allow read: if isOwner(resource.data) || isPlanner();
      allow create: if isOwnCreate(getEditableFields().concat(['date']))
        && isDate(request.resource.data.date)
        && availabilityId == request.auth.uid + '_' + request.resource.data.date
        && isValid(request.resource.data);
      allow update: if isOwnUpdate(getEditableFields()) && isValid(request.resource.data);
    }

    match /leaveRequests/{requestId} {
      function getFields() {
        return ['from', 'to', 'hours', 'status', 'decisionComment'];
      }

      function isValid(data) {
        return isDate(data.from) && isDate(data.to) && data.from <= data.to
          && data.hours is number && data.hours >= 0 && data.hours <= 366 * 24
          && isPending(data);
      }

      allow get: if isMissing();
      allow read: if isOwner(resource.data) || isPlanner();
      allow create: if isOwnCreate(getFields()) && isValid(request.resource.data);
      allow update: if isOwnUpdate(getFields()) && resource.data.status == 'pending'
        && isValid(request.resource.data);
      allow delete: if isOwner(resource.data) && resource.data.status == 'pending';
    }

    match /receipts/{receiptId} {
      function getFields() {
        return ['projectId', 'date', 'supplier', 'total', 'net9', 'vat9', 'net21', 'vat21',
          'nonVatAmount', 'paidWith', 'pdfPath', 'status', 'note', 'createdAt'];
      }

      function isAmount(value) {
        return value is number && math.abs(value) < 1000000000;
      }

      function hasValidAmounts(data) {
        return isAmount(data.total) && isAmount(data.net9) && isAmount(data.vat9)
          && isAmount(data.net21) && isAmount(data.vat21) && isAmount(data.nonVatAmount)
          && math.abs(math.round(100.0 * (data.net9 + data.vat9 + data.net21 + data.vat21
            + data.nonVatAmount - data.total))) <= 2;
      }

      function isValid(data) {
        return isOptionalId(data.projectId) && isDate(data.date) && isName(data.supplier)
          && hasValidAmounts(data) && data.paidWith in ['company_card', 'own_money']
          && data.status == 'submitted' && isText(data.note) && data.createdAt is timestamp
          && ((resource != null && data.pdfPath == resource.data.pdfPath)
            || isOwnMediaKey(data.pdfPath, 'receipts', 'pdf'));
      }

      allow get: if isMissing();
      allow read: if isOwner(resource.data) || isPlanner();
      allow create: if isOwnCreate(getFields()) && isValid(request.resource.data);
      allow update: if isOwnUpdate(getFields()) && resource.data.status != 'processed'
        && isValid(request.resource.data);
    }

    match /damageReports/{reportId} {
      function isValid(data) {
        return (data.itemId == null ? isId(data.vehicleId) : isId(data.itemId) && data.vehicleId == null)
          && isText(data.description) && data.description.trim().size() >= 5
          && data.severity in ['low', 'medium', 'high']
          && (data.photoPath == null || isOwnMediaKey(data.photoPath, 'damageReports', 'jpg'))
          && data.createdAt is timestamp && data.resolvedAt == null;
      }

      allow create: if isOwnCreate(
          ['itemId', 'vehicleId', 'description', 'severity', 'photoPath', 'createdAt', 'resolvedAt'])
        && isValid(request.resource.data);
    }

    match /odometerLogs/{logId} {
      function isValid(data) {
        return isId(data.vehicleId) && isDate(data.date) && data.km is int && data.km <= 9999999
          && data.km >= get(getPath('vehicles', data.vehicleId)).data.lastOdometerKm;
      }

      allow create: if isOwnCreate(['vehicleId', 'km', 'date']) && isValid(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow get: if isMissing();
      allow read: if isOwner(resource.data);
      allow update: if isOwnUpdate(['readAt']) && request.resource.data.readAt is timestamp;
    }
  }
}
