rules_version = '2';

// Whatever no rule allows is denied. The server's Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted user's token stays valid for up to an hour, so the user document must exist.
    function isUser() {
      return request.auth != null
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isUser();
    }

    function isAdmin() {
      return request.auth != null && request.auth.token.get('admin', false) == true && isUser();
    }

    // Only the server writes `cafeId` on a user document.
    function isCafeOwner(cafeId) {
      return request.auth != null
        && cafeId != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.cafeId == cafeId;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    match /users/{userId} {
      function hasValidPreferences(user) {
        return user.diff(resource.data).affectedKeys()
            .hasOnly(['displayName', 'language', 'favouriteCafeIds', 'mapConsent'])
          && isText(user.displayName, 1, 60)
          && user.language in ['de', 'en']
          && isList(user.favouriteCafeIds, 200)
          && user.mapConsent is bool;
      }

      // Readable while missing: that is how the app detects an unfinished sign-up.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow update: if isOwner(userId) && hasValidPreferences(request.resource.data);

      match /monthlyTotals/{month} {
        allow read: if isOwner(userId);
      }

      match /creditEntries/{entryId} {
        allow read: if isOwner(userId);
      }
    }

    match /wallets/{userId} {
      allow get: if isOwner(userId);
    }

    match /pushTokens/{token} {
      function isValidToken(data) {
        return isOwner(data.userId)
          && data.keys().hasOnly(['userId', 'token', 'platform'])
          && data.token == token
          && isText(data.platform, 1, 20);
      }

      allow read, delete: if isOwner(resource.data.userId);
      allow create: if isValidToken(request.resource.data);
      allow update: if isOwner(resource.data.userId) && isValidToken(request.resource.data);
    }

    match /cafes/{cafeId} {
      allow read: if isUser();

      match /menuItems/{itemId} {
        // Rules cannot iterate over option groups; readers validate them with `parseMenuItem`.
        function isValidItem(item) {
          return item.keys().hasOnly([
              'id', 'cafeId', 'name', 'description', 'category', 'priceCents', 'vatRate',
              'illustration', 'imageUrl', 'allergens', 'allergenNote', 'optionGroups',
              'available', 'soldOutOn', 'sortIndex', 'deleted'
            ])
            && item.id == itemId
            && item.cafeId == cafeId
            && isText(item.name, 1, 60)
            && isText(item.description, 0, 200)
            && item.category in ['coffee', 'snack', 'roll', 'cookie', 'cake']
            && item.priceCents is int && item.priceCents >= 0 && item.priceCents <= 20000
            && item.vatRate in [0, 7, 19]
            && isText(item.illustration, 1, 40)
            && (item.imageUrl == null
              || (isText(item.imageUrl, 1, 2000) && item.imageUrl.matches('https://.+')))
            && (item.allergens == null || isList(item.allergens, 14))
            && isText(item.allergenNote, 0, 200)
            && isList(item.optionGroups, 10)
            && item.available is bool
            && (item.soldOutOn == null || isText(item.soldOutOn, 10, 10))
            && item.sortIndex is number
            && item.deleted is bool;
        }

        allow read: if isUser();
        // No delete: an item is hidden by setting `deleted`.
        allow create, update: if isCafeOwner(cafeId) && isValidItem(request.resource.data);
      }

      match /publicReviews/{reviewId} {
        allow read: if isUser();
      }

      match /tickets/{orderId} {
        allow read: if isCafeOwner(cafeId);
      }

      match /dailyTotals/{date} {
        allow read: if isAdmin() || isCafeOwner(cafeId);
      }

      match /settlements/{month} {
        allow read: if isAdmin() || isCafeOwner(cafeId);
      }
    }

    match /tiles/{tileId} {
      allow read: if isUser();
    }

    match /settings/{name} {
      allow get: if isUser();
    }

    // Customers never read promotions, which hold the codes.
    match /promotions/{promotionId} {
      allow read: if isAdmin() || isCafeOwner(resource.data.cafeId);
    }

    match /orders/{orderId} {
      allow read: if isAdmin() || isOwner(resource.data.customerId);
    }

    match /reviews/{orderId} {
      allow read: if isAdmin() || isOwner(resource.data.customerId);
    }

    match /referrals/{referralId} {
      allow read: if isAdmin() || isOwner(resource.data.referrerId);
    }

    match /payouts/{payoutId} {
      allow read: if isAdmin() || isOwner(resource.data.userId);
    }

    match /leads/{leadId} {
      allow read: if isAdmin();
    }

    match /cafeIndex/{cafeId} {
      allow read: if isAdmin();
    }

    match /auditEntries/{entryId} {
      allow read: if isAdmin();
    }
  }
}
