#!/usr/bin/env bash
# Installs the committed package in each way that docs/cli.md shows, runs circlefit, and checks the size.
set -euo pipefail
most_kilobytes=3000
root=$PWD
git_url="git+file://$root#$(git rev-parse HEAD)"
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

if grep -q '"dependencies"' package.json; then
  echo 'Move "dependencies" in package.json to "devDependencies", or each install of circlefit brings them.' >&2
  exit 1
fi

printf '13 20 5\n10 23 5\n7 20 5\n10 17 5\n' >"$work/ring.txt"
fits() {
  "$@" fit "$work/ring.txt" >"$work/result.txt"
  grep -q 'Radius: 3.000 m' "$work/result.txt"
}

# Takes a name, the folder for commands, and npm's arguments.
installs() {
  local folder="$work/$1" kilobytes
  mkdir "$folder"
  npm install --loglevel=error --prefix "$folder" "${@:3}" >/dev/null
  fits "$folder/$2/circlefit"
  kilobytes=$(du -skL "$folder" | cut -f1)
  echo "$1: $kilobytes KB of at most $most_kilobytes"
  [ "$kilobytes" -le "$most_kilobytes" ]
}

npm pack --silent --pack-destination "$work"
fits npx --offline circlefit
cd "$work"
installs tarball bin --global "$work"/*.tgz
installs git-url bin --global "$git_url"
installs git-url-in-a-project node_modules/.bin "$git_url"
