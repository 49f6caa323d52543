#!/bin/bash
# An Xcode build phase that applies the uncommitted settings to the built app.
set -euo pipefail

settings_file="$PROJECT_DIR/../.env"
firebase_file="$PROJECT_DIR/GoogleService-Info.plist"
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [[ ! -f "$settings_file" ]]; then
  echo "error: mobile/.env is missing. Copy mobile/.env.example and set SERVER_URL." >&2
  exit 1
fi
source "$settings_file"

if [[ "$CONFIGURATION" == Debug ]]; then
  # Metro and the development server use HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
elif [[ "${SERVER_URL:-}" != https://* ]]; then
  echo "error: SERVER_URL in mobile/.env must start with https:// in a release build" >&2
  exit 1
fi

plutil -replace GoogleMapsKey -string "${GOOGLE_MAPS_IOS_KEY:-}" "$info_plist"

if [[ -n "${GOOGLE_IOS_CLIENT_ID:-}" ]]; then
  # Google sign-in returns to the app through the client id in reverse domain order.
  google_scheme="com.googleusercontent.apps.${GOOGLE_IOS_CLIENT_ID%.apps.googleusercontent.com}"
  plutil -replace CFBundleURLTypes.0.CFBundleURLSchemes -json "[\"homefolk\", \"$google_scheme\"]" "$info_plist"
fi

rm -f "$resources_directory/GoogleService-Info.plist"
if [[ -f "$firebase_file" ]]; then
  cp "$firebase_file" "$resources_directory"
fi
