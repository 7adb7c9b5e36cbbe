rules_version = '2';

// Whatever has no rule here belongs to the functions alone: hashes, wrapped keys, jobs and the audit log.
service cloud.firestore {
  match /databases/{database}/documents {

    // Anonymous and custom-token sign-ins skip the sign-in hooks, so they count for nothing.
    function signedIn() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider in ['password', 'apple.com'];
    }

    // The rules' copy of sessionStanding in domain/session.js; the tests hold the two together.
    function admitted() {
      return signedIn()
        && passes(get(/databases/$(database)/documents/sessionGates/$(request.auth.uid)).data);
    }

    function passes(gate) {
      return request.auth.token.get('sessionEpoch', 0) == gate.epoch
        && (!gate.vaultOn || request.auth.token.get('sessionId', null) in gate.unlockedSessions);
    }

    function mine(data) {
      return data.userId == request.auth.uid;
    }

    function namedForMe(id) {
      return id.matches(request.auth.uid + '(_[A-Za-z0-9_-]{1,128})?');
    }

    // "Missing" is told only where it says nothing of anyone else.
    function mineOrMissing(id) {
      return resource == null ? namedForMe(id) : mine(resource.data);
    }

    function hasExactly(data, fields) {
      return data is map && data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isFaxNumber(value) {
      return value is string && value.matches('[+]1[0-9]{10}');
    }

    function writesOwn(id, fields) {
      return admitted()
        && namedForMe(id)
        && mineOrMissing(id)
        && hasExactly(request.resource.data, fields)
        && mine(request.resource.data);
    }

    // Readable while locked: it is how a device learns that it is locked or was signed out.
    match /sessionGates/{uid} {
      allow get: if signedIn() && uid == request.auth.uid;
    }

    match /users/{uid} {
      function validProfile(user) {
        return (user.senderName == null || isText(user.senderName, 80))
          && (user.callbackNumber == null || isFaxNumber(user.callbackNumber))
          && (user.timeZone == null || user.timeZone.matches('[A-Za-z0-9_+/:-]{1,64}'))
          && hasExactly(user.notifications, ['received', 'delivered', 'failed'])
          && user.notifications.values().hasOnly([true, false]);
      }

      allow get: if admitted() && uid == request.auth.uid;
      allow update: if admitted()
        && uid == request.auth.uid
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['senderName', 'callbackNumber', 'timeZone', 'notifications'])
        && validProfile(request.resource.data);
    }

    // Written by the functions, read by their owner.
    match /{collection}/{id} {
      function hasUnguessableIds() {
        return collection in ['faxes', 'aiResults', 'renderings', 'pushes'];
      }

      function ownerReads() {
        return hasUnguessableIds() || collection in [
          'attempts', 'ledger', 'faxNumbers', 'connections', 'pushRules',
          'webhookDeliveries', 'apiActivity', 'baaRequests'
        ];
      }

      allow list: if ownerReads() && admitted() && mine(resource.data);
      allow get: if ownerReads()
        && admitted()
        && (mineOrMissing(id) || (resource == null && hasUnguessableIds()));
    }

    match /submitRequests/{id} {
      function validCover(cover) {
        return hasExactly(cover, ['toName', 'fromName', 'subject', 'message'])
          && isText(cover.toName, 80)
          && isText(cover.fromName, 80)
          && isText(cover.subject, 150)
          && isText(cover.message, 1000);
      }

      function validRequest(submit) {
        return isText(submit.renderingId, 128)
          && isText(submit.to, 100)
          && (submit.coverSheet == null || validCover(submit.coverSheet))
          && submit.maxCents is int
          && submit.maxCents >= 0
          && submit.createdAt is timestamp;
      }

      allow get: if admitted() && mineOrMissing(id);
      allow create, update:
        if writesOwn(id, ['userId', 'renderingId', 'to', 'coverSheet', 'maxCents', 'createdAt'])
        && validRequest(request.resource.data);
    }

    match /recipients/{id} {
      function validRecipient(recipient) {
        return isFaxNumber(recipient.e164)
          && id == request.auth.uid + '_' + recipient.e164[2:12]
          && (recipient.name == null || isText(recipient.name, 80))
          && recipient.lastUsedAt is timestamp;
      }

      allow list: if admitted() && mine(resource.data);
      allow get, delete: if admitted() && mineOrMissing(id);
      allow create, update: if writesOwn(id, ['userId', 'e164', 'name', 'lastUsedAt'])
        && validRecipient(request.resource.data);
    }

    match /pushTokens/{id} {
      function validToken(device) {
        return isText(device.token, 4096)
          && device.platform in ['ios', 'android']
          && device.updatedAt is timestamp;
      }

      allow get, delete: if admitted() && mineOrMissing(id);
      allow create, update: if writesOwn(id, ['userId', 'token', 'platform', 'updatedAt'])
        && validToken(request.resource.data);
    }
  }
}
