#!/bin/sh
# Runs the Python of the server's virtual environment in server/. With --caller-directory, it runs
# in the directory where the npm command was typed, so that relative path arguments resolve there.
set -eu

server_directory=$(cd "$(dirname "$0")/../server" && pwd)
python="$server_directory/.venv/bin/python"

if [ ! -x "$python" ]; then
  echo "The server's packages are not installed. Run: poetry -C server install" >&2
  exit 1
fi

if [ "${1-}" = --caller-directory ]; then
  shift
  cd "${INIT_CWD:-.}"
else
  cd "$server_directory"
fi

# Without cached bytecode, each start compiles every imported package again.
unset PYTHONDONTWRITEBYTECODE

# -P keeps modules in the working directory from shadowing the server's.
PYTHONPATH="$server_directory" exec "$python" -P "$@"
