#!/usr/bin/env bash
# Installs the last commit from a git URL into a scratch folder, and checks that the command serves the web app.
set -euo pipefail
repository=$(git -C "$(dirname "$0")" rev-parse --show-toplevel)
folder=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; wait; rm -rf "$folder"' EXIT
cd "$folder"

npm install --prefix . "git+file://$repository"
PORT=0 DATA_DIR="$folder/data" node_modules/.bin/concrete-jobs serve >log &
for _ in $(seq 120); do grep -q Ready log && break || sleep 1; done
curl -fsS "$(grep -o 'http://.*' log)" | grep -q '<script'
echo "The installed command serves the web app."
