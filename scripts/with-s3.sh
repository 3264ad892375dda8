#!/usr/bin/env bash
# Runs a command with the TEST_S3_ settings naming a throwaway SeaweedFS on loopback. Needs `weed` on PATH.
set -euo pipefail
folder=$(mktemp -d)
# SeaweedFS also listens on each port plus 10,000, so these stay below the range that the system hands out.
base=$((11000 + RANDOM % 2000 * 4))
export TEST_S3_ENDPOINT="http://127.0.0.1:$base" TEST_S3_ACCESS_KEY=tests TEST_S3_SECRET_KEY="$RANDOM$RANDOM$RANDOM"
cat >"$folder/s3.json" <<JSON
{"identities": [{"name": "tests", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{"accessKey": "$TEST_S3_ACCESS_KEY", "secretKey": "$TEST_S3_SECRET_KEY"}]}]}
JSON

weed server -dir="$folder" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -s3 -s3.config="$folder/s3.json" -s3.port.iceberg=0 -s3.port="$base" \
  -master.port=$((base + 1)) -volume.port=$((base + 2)) -filer.port=$((base + 3)) \
  -master.volumeSizeLimitMB=64 -volume.max=1000 >"$folder/log" 2>&1 &
weed=$!
trap 'kill -9 "$weed" || true; wait "$weed" 2>/dev/null || true; rm -rf "$folder"' EXIT

# It is ready once a write succeeds.
put() {
  curl -fs -o /dev/null --retry 90 --retry-delay 1 --retry-all-errors -X PUT --aws-sigv4 aws:amz:us-east-1:s3 \
    --user "$TEST_S3_ACCESS_KEY:$TEST_S3_SECRET_KEY" -H 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "$@" ||
    { tail "$folder/log"; exit 1; }
}
put "$TEST_S3_ENDPOINT/ready"
put "$TEST_S3_ENDPOINT/ready/note" -H 'content-type: text/plain' --data-binary ready
"$@"
