#!/usr/bin/env bash
# Fails when `npm run generate` changes a file.
set -euo pipefail

hash_sources() {
    git ls-files -z --cached --others --exclude-standard backend mobile/api | xargs -0 git hash-object
}

hashes_before=$(hash_sources)
npm run --silent generate
if [[ "$hashes_before" != "$(hash_sources)" ]]; then
    echo "generated code was out of date; commit the result of 'npm run generate'" >&2
    exit 1
fi
