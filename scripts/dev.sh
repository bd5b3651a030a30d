#!/bin/sh
# Prepares the dev database, then runs the API, the worker and Expo until one of them exits.
set -eu

scripts/python.sh -m dev.check_prerequisites
scripts/python.sh -m dev.prepare

# --raw leaves the terminal to Expo, for its QR code and key commands.
exec concurrently --raw --kill-others --success first \
  'scripts/python.sh -m dev.web < /dev/null' \
  'scripts/python.sh -m dev.worker < /dev/null' \
  'cd dev && expo start'
