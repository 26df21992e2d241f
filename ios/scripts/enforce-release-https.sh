#!/bin/sh
# The last Xcode build phase of the Hourwell target.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# react-native-config falls back to .env when .env.release is missing. This header holds the values
# that it compiled in.
if ! grep -Eq '^#define API_URL +https://' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
  echo "error: API_URL must start with https:// in a release build. Set it in .env.release." >&2
  exit 1
fi

# These keys let a debug build reach a development computer over HTTP.
built_info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
for key in NSAppTransportSecurity NSLocalNetworkUsageDescription; do
  if /usr/libexec/PlistBuddy -c "Print :$key" "$built_info_plist" >/dev/null 2>&1; then
    /usr/libexec/PlistBuddy -c "Delete :$key" "$built_info_plist"
  fi
done
