#!/bin/sh
# Xcode build phase. react-native-config builds without a settings file, and the app then cannot start.
set -eu

cd "$SRCROOT/.."
settings_file="${ENVFILE:-.env}"
scheme_pattern='https?'
if [ "$CONFIGURATION" = Release ]; then
  scheme_pattern='https'
fi

if ! grep -Eqs "^API_URL=[\"']?$scheme_pattern://" "$settings_file"; then
  echo "error: $settings_file must set API_URL, with https in a release. See .env.example." >&2
  exit 1
fi
