/** Ships in every evidence export. It needs only a POSIX shell, sha256sum and openssl. */
export const VERIFY_SCRIPT = String.raw`#!/bin/sh
# Usage, in the extracted directory: sh verify.sh [ROOT_CERTIFICATE.pem [further options for "openssl ts -verify"]]
set -eu
export LC_ALL=C
temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT
report_failure() { echo "FAILED: $1"; exit 1; }

echo '1. The export is complete and undamaged.'
sha256sum --check --quiet SHA256SUMS || report_failure 'a file differs from SHA256SUMS'

echo '2. The history holds the hash of every file in the folders.'
sed -n 's/.*"fileHashes":\[\([0-9a-f",]*\)\],"nonce":"[0-9a-f-]*"}$/\1/p' history.jsonl | tr -d '"' | tr ',' '\n' |
  sort -u > "$temporary_directory/recorded"
find . -path './*/*' -type f ! -path './checkpoints/*' ! -name .DS_Store -exec sha256sum {} + | sort > "$temporary_directory/files"
if join -v 1 "$temporary_directory/files" "$temporary_directory/recorded" | grep .; then
  report_failure 'the history does not hold these files'
fi

echo '3. The checkpoints hold the hash of every line of the history, in order.'
mkdir "$temporary_directory/lines"
split -l 1 -a 6 history.jsonl "$temporary_directory/lines/"
(cd "$temporary_directory/lines" && ls | xargs sha256sum) | cut -c 1-64 | paste -d ' ' - history.jsonl |
  sed 's/^[0-9a-f]* {"erased":"\([0-9a-f]*\)"}$/\1/' | cut -c 1-64 > "$temporary_directory/line-hashes"
for checkpoint in checkpoints/*.txt; do tail -n +2 "$checkpoint"; done | cmp - "$temporary_directory/line-hashes" ||
  report_failure 'the history differs from the checkpoints'
echo "   Erased lines: $(grep -c '^{"erased"' history.jsonl || true)"

echo '4. Each checkpoint begins with the hash of the one before it.'
expected_hash=0000000000000000000000000000000000000000000000000000000000000000
for checkpoint in checkpoints/*.txt; do
  [ "$(head -n 1 "$checkpoint")" = "$expected_hash" ] || report_failure "$checkpoint does not continue the chain"
  expected_hash=$(sha256sum "$checkpoint" | cut -c 1-64)
done

if [ $# -eq 0 ]; then
  echo 'CONSISTENT, BUT NO TIME IS PROVEN: no root certificate was given.'
  exit 0
fi

echo '5. The timestamp authority signed the checkpoints.'
for checkpoint in checkpoints/*.txt; do
  timestamp="checkpoints/$(basename "$checkpoint" .txt).tsr"
  [ -f "$timestamp" ] || continue
  openssl ts -verify -data "$checkpoint" -in "$timestamp" -CAfile "$@" > /dev/null || report_failure "$timestamp is not valid"
  echo "   $checkpoint: $(openssl ts -reply -in "$timestamp" -text 2> /dev/null | grep 'Time stamp')"
done
[ -f "$timestamp" ] || report_failure 'the last checkpoint has no timestamp'
echo 'VERIFIED'
`;
