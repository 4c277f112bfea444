#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster on loopback, then removes the cluster.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

# Debian keeps the server's programs off the path.
for programs in /usr/lib/postgresql/*/bin; do PATH="$programs:$PATH"; done
if ! command -v initdb >/dev/null; then
  echo "PostgreSQL is not installed. On Debian: apt-get install postgresql" >&2
  exit 1
fi

cluster=$(mktemp -d)
as_owner() (
  cd "$cluster"
  # PostgreSQL refuses to run as root.
  if [ "$(id -u)" -eq 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi
)
trap 'as_owner pg_ctl -D data -m immediate stop >/dev/null 2>&1 || true; rm -rf "$cluster"' EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
echo "$password" >"$cluster/password"
if [ "$(id -u)" -eq 0 ]; then chown -R postgres "$cluster"; fi

as_owner initdb -D data -U postgres -A scram-sha-256 --pwfile=password -E UTF8 --no-locale --no-sync >/dev/null
as_owner pg_ctl -D data -l log -w -o "-p $port -c listen_addresses=127.0.0.1 -k ''" start >/dev/null

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
