#!/usr/bin/env bash
# Checks both Go modules. It needs only Go: the first run builds golangci-lint, and Go caches it.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly GOLANGCI_LINT=github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0

for module_directory in server dev/demo-host; do
  unformatted_files=$("$(go env GOROOT)/bin/gofmt" -l "$module_directory")
  if [[ -n $unformatted_files ]]; then
    printf 'Run "gofmt -w %s" to format:\n%s\n' "$module_directory" "$unformatted_files" >&2
    exit 1
  fi
  go -C "$module_directory" vet ./...
  go -C "$module_directory" run "$GOLANGCI_LINT" run ./...
done
