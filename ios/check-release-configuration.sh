#!/bin/sh
# Xcode build phase that stops a release build whose configuration is incomplete.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

# As in react-native-config, the last assignment wins.
assignment=$(grep -Es '^(export +)?API_URL *=' "$SRCROOT/../.env.production" | tail -n 1)
if ! echo "${assignment#*=}" | grep -Eq "^ *[\"']?https://[^[:space:]\"']"; then
  echo "error: API_URL in .env.production must be an https:// address. See docs/phone.md." >&2
  exit 1
fi

if [ "$PLATFORM_NAME" = iphoneos ] && [ -z "${DEVELOPMENT_TEAM:-}" ]; then
  echo "error: DEVELOPMENT_TEAM is not set in ios/Signing.xcconfig. See docs/phone.md." >&2
  exit 1
fi
