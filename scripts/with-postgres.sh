#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback. Needs Debian's postgresql.
set -euo pipefail
bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

owner=()
if [ "$(id -u)" = 0 ]; then # PostgreSQL refuses to run as root
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${owner[@]}" "$bin/$1" -D "$folder/db" "${@:2}" >/dev/null); }
trap 'postgres pg_ctl -m fast stop || true; rm -rf "$folder"' EXIT

postgres initdb -U concrete -A trust -E UTF8 --no-sync
postgres pg_ctl -w -l "$folder/log" -o "-p $port -k $folder -c listen_addresses=127.0.0.1" start
TEST_DATABASE_URL="postgres://concrete@127.0.0.1:$port/postgres" "$@"
