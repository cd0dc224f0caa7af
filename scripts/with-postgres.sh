#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL on loopback, whose address it
# gets as TEST_DATABASE_URL. Needs Debian's postgresql package.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 <command> [arguments]" >&2
  exit 2
fi

bin=$(find /usr/lib/postgresql -mindepth 2 -maxdepth 2 -name bin 2>/dev/null | sort -V | tail -n 1 || true)
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL is not installed: apt-get install postgresql" >&2
  exit 1
fi

dir=$(mktemp -d /tmp/planner-postgres.XXXXXX)
# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" -eq 0 ]; then
    (cd "$dir" && runuser -u postgres -- "$@")
  else
    "$@"
  fi
}
stop() {
  as_owner "$bin/pg_ctl" -D "$dir/data" -m immediate stop >/dev/null 2>&1 || true
  rm -rf "$dir"
}
trap stop EXIT

password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$dir/password"
if [ "$(id -u)" -eq 0 ]; then
  chown -R postgres "$dir"
fi
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  console.log(String(s.address().port));
  s.close();
})')

as_owner "$bin/initdb" -D "$dir/data" -U planner -A scram-sha-256 \
  --pwfile "$dir/password" -E UTF8 --locale=C --no-sync >/dev/null
as_owner "$bin/pg_ctl" -D "$dir/data" -l "$dir/log" -w start \
  -o "-p $port -k $dir -c listen_addresses=127.0.0.1" >/dev/null ||
  { cat "$dir/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://planner:$password@127.0.0.1:$port/postgres" "$@"
