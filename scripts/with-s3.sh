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

# Its ports answer some seconds before it can store anything, so wait for a write to succeed as well.
await() { curl -s -o /dev/null --retry 90 --retry-delay 1 --retry-all-errors "$@" || { tail "$folder/log"; exit 1; }; }
await "$TEST_S3_ENDPOINT"
await --fail -F "file=@$0" "http://127.0.0.1:$((base + 3))/ready"
"$@"
