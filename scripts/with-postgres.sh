#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set: to the given database, or else to a throwaway cluster.
set -euo pipefail
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"

# Debian keeps the server's programs off the PATH.
for folder in /usr/lib/postgresql/*/bin; do PATH=$folder:$PATH; done
if ! command -v initdb >/dev/null; then
  echo 'PostgreSQL is missing. Install it, or set TEST_DATABASE_URL to one whose user may create databases.' >&2
  exit 1
fi

cluster=$(mktemp -d)
as_owner=(env -C "$cluster")
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  as_owner+=(runuser -u postgres --)
fi
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { process.stdout.write(`${s.address().port}`); s.close(); })')

trap '"${as_owner[@]}" pg_ctl stop -D data -m immediate >/dev/null; rm -rf "$cluster"' EXIT
"${as_owner[@]}" initdb -D data -U dispatch -A trust -E UTF8 --locale=C.UTF-8 --no-sync >/dev/null
"${as_owner[@]}" pg_ctl start -D data -l log -o "-h 127.0.0.1 -p $port -k $cluster -c max_connections=300" >/dev/null
TEST_DATABASE_URL=postgres://dispatch@127.0.0.1:$port/postgres "$@"
