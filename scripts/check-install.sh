#!/usr/bin/env bash
# Installs the product outside the checkout, as users do, and checks that it serves the API and the app.
# The git install takes the last commit.
set -euo pipefail
checkout=$PWD
scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$scratch"' EXIT

check() {
  local name=$1 source=$2 url=
  cd "$scratch"
  npm install --global --install-links --prefix "$scratch/$name" "$source"
  env -u DATABASE_URL PORT=0 DATA_DIR="$name/data" "$name/bin/container-dispatch" serve >"$name.log" 2>&1 &
  server=$!
  for _ in $(seq 120); do
    url=$(grep -m1 -oE 'Listening on http://[0-9.:]+' "$name.log" | cut -d' ' -f3) && break
    sleep 0.5
  done
  [ -n "$url" ] || { cat "$name.log"; exit 1; }
  [[ $(curl -fsS "$url/health") == *container-dispatch* ]]
  [[ $(curl -fsSL "$url/") =~ src=\"(/app/[^\"]+\.js)\" ]]
  curl -fsS -o /dev/null "$url${BASH_REMATCH[1]}"
  grep -q '/app/setup?token=' "$name.log"
  kill "$server"
  wait "$server"
  server=
  echo "Installed from $name: serves the API and the web app, and stops cleanly."
}

npm pack --silent --pack-destination "$scratch"
check tarball "$(echo "$scratch"/*.tgz)"
check git "git+file://$checkout"
