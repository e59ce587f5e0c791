# Checks beyond linters and tests. Sourced by .ci/run.

MAX_IOS_EXPORT_BYTES=16000000
MAX_ASSETS_BYTES=9000000

check_generated_files() {
  npm run --silent generate:api
  if ! git diff --exit-code --stat -- server/openapi.json src/types/api.ts; then
    echo "the generated API files are stale: run 'npm run generate:api' and commit them" >&2
    return 1
  fi
}

check_size() {
  local directory="$1" max_bytes="$2" size_bytes
  size_bytes="$(find "$directory" -type f ! -name '*.map' -print0 | xargs -0 cat | wc -c)"
  echo "$(basename "$directory"): $size_bytes bytes, limit $max_bytes"
  ((size_bytes <= max_bytes))
}

check_production_exports() {
  local platform
  for platform in ios android; do
    EXPO_PUBLIC_API_URL=https://api.example.com npx expo export --platform "$platform" --source-maps \
      --output-dir "dist/$platform" >"$WORK_DIRECTORY/export.log" 2>&1 || {
      cat "$WORK_DIRECTORY/export.log" >&2
      return 1
    }
    npx tsx .ci/checkExportSources.ts "dist/$platform"
  done
  check_size dist/ios "$MAX_IOS_EXPORT_BYTES"
  check_size assets "$MAX_ASSETS_BYTES"
}
