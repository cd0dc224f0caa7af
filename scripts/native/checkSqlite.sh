#!/usr/bin/env bash
# Runs the app's tests, and has SQLite 3.9, which Android 7 ships, compile every statement that they
# caused. Needs Node and micromamba. Arguments go to Jest.
set -euo pipefail
cd "$(dirname "$0")/../.."

version=3.9.2
sqlite="${XDG_CACHE_HOME:-$HOME/.cache}/prayer-day-planner/sqlite-$version"
export SQL_RECORDS="$PWD/build/sql"

if [ ! -x "$sqlite/bin/sqlite3" ]; then
  rm -rf "$sqlite"
  micromamba create -y -q -p "$sqlite" --override-channels -c conda-forge "sqlite=$version"
fi

rm -rf "$SQL_RECORDS"
mkdir -p "$SQL_RECORDS"
npm test -- "$@" --setupFilesAfterEnv "$PWD/scripts/native/recordSql.js"
node scripts/native/replaySql.mjs "$sqlite/bin/sqlite3" "$SQL_RECORDS"
