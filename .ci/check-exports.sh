#!/usr/bin/env bash
# Exports the production app for both platforms, and checks its content and size.
set -euo pipefail

MAX_IOS_EXPORT_BYTES=16000000
MAX_ASSETS_BYTES=9000000

check_size() {
  local directory="$1" max_bytes="$2" size_bytes
  size_bytes="$(find "$directory" -type f ! -name '*.map' -print0 | xargs -0 cat | wc -c)"
  echo "$directory: $size_bytes bytes, limit $max_bytes"
  ((size_bytes <= max_bytes))
}

for platform in ios android; do
  EXPO_PUBLIC_API_URL=https://api.example.com \
    npx expo export --platform "$platform" --source-maps --output-dir "dist/$platform" | tail -n 20
  npx tsx .ci/checkExportSources.ts "dist/$platform"
done
check_size dist/ios "$MAX_IOS_EXPORT_BYTES"
check_size assets "$MAX_ASSETS_BYTES"
