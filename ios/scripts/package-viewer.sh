#!/bin/sh
# Xcode build phase. Builds the document viewer page and copies it into the app.
set -eu

cd "$SRCROOT/.."
PATH="$(dirname "$NODE_BINARY"):$PATH" npm run build:viewer
cp viewer/build/viewer.html viewer/build/pdfium.wasm "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
