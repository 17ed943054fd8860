#!/usr/bin/env bash
# Installs the committed package in empty folders, from its tarball and from a git URL, and runs circlefit.
set -euo pipefail
root=$PWD
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT
npm pack --silent --pack-destination "$work"

for source in "$work"/*.tgz "git+file://$root#$(git rev-parse HEAD)"; do
  cd "$(mktemp -d -p "$work")"
  npm init --yes >/dev/null
  npm install --silent "$source"
  printf '13 20 5\n10 23 5\n7 20 5\n10 17 5\n' >ring.txt
  node_modules/.bin/circlefit fit ring.txt >result.txt
  grep 'Radius: 3.000 m' result.txt
done
