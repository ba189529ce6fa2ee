# shellcheck shell=bash
# Sourced by .ci/run. Each function does nothing when its tool or service is already there.

readonly NODE_MAJOR_VERSION=24
readonly GOLANGCI_LINT_VERSION=2.15.0
readonly TOOL_DIRECTORY=${XDG_CACHE_HOME:-$HOME/.cache}/entente-ci

has_command() {
  command -v "$1" >/dev/null
}

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

# Retries the command once a second, for at most a minute.
wait_until() {
  local _attempt
  for _attempt in {1..60}; do
    "$@" >/dev/null 2>&1 && return
    sleep 1
  done
  echo "Timed out waiting for: $*" >&2
  return 1
}

install_debian_packages() {
  local packages=()
  has_command chromium || [[ -n ${CHROMIUM_PATH:-} ]] || packages+=(chromium)
  # Go's race detector needs a C compiler.
  has_command gcc || packages+=(gcc libc6-dev)
  has_command pg_ctlcluster || [[ -n ${DATABASE_URL:-} ]] || packages+=(postgresql)
  has_command pg_dump || packages+=(postgresql-client)
  has_command redis-server || [[ -n ${REDIS_URL:-} ]] || packages+=(redis-server)
  if ((${#packages[@]} > 0)); then
    run_as_root apt-get update -qq
    run_as_root env DEBIAN_FRONTEND=noninteractive \
      apt-get install -qq --yes --no-install-recommends "${packages[@]}"
  fi
}

install_node() {
  if has_command node && [[ $(node --version) == "v$NODE_MAJOR_VERSION".* ]]; then
    return
  fi
  local prefix=$TOOL_DIRECTORY/nodejs-$NODE_MAJOR_VERSION
  if [[ ! -x $prefix/bin/node ]]; then
    has_command micromamba || {
      echo "Install Node $NODE_MAJOR_VERSION, or micromamba so that this script can." >&2
      return 1
    }
    micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge \
      "nodejs=$NODE_MAJOR_VERSION"
  fi
  PATH=$prefix/bin:$PATH
}

install_golangci_lint() {
  PATH=$TOOL_DIRECTORY/bin:$PATH
  if ! has_command golangci-lint ||
    [[ $(golangci-lint version --short) != "$GOLANGCI_LINT_VERSION" ]]; then
    GOBIN=$TOOL_DIRECTORY/bin go install \
      "github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v$GOLANGCI_LINT_VERSION"
    hash -r
  fi
}

# A new Debian cluster asks for a password over TCP and has no role for the current user.
create_database_role() {
  PGUSER=entente_ci
  PGPASSWORD=$(od -An -N16 -tx1 /dev/urandom | tr -d ' ')
  export PGUSER PGPASSWORD
  run_as_root runuser -u postgres -- env --chdir=/ -u PGUSER -u PGPASSWORD \
    psql --quiet --set ON_ERROR_STOP=1 <<SQL
SELECT 'CREATE ROLE $PGUSER' WHERE to_regrole('$PGUSER') IS NULL \gexec
ALTER ROLE $PGUSER LOGIN CREATEDB PASSWORD '$PGPASSWORD';
SQL
}

start_postgresql() {
  [[ -z ${DATABASE_URL:-} ]] || return 0
  if ! pg_isready --quiet --host 127.0.0.1; then
    local version cluster
    read -r version cluster _ < <(pg_lsclusters --no-header)
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$version" "$cluster" start
    wait_until pg_isready --host 127.0.0.1
  fi
  psql --no-password --host 127.0.0.1 --dbname postgres --command 'SELECT 1' >/dev/null 2>&1 ||
    create_database_role
}

start_redis() {
  [[ -z ${REDIS_URL:-} ]] || return 0
  if ! redis-cli ping >/dev/null 2>&1; then
    redis-server --daemonize yes --bind 127.0.0.1 --save '' --appendonly no \
      --dir "$TOOL_DIRECTORY" --pidfile "$TOOL_DIRECTORY/redis.pid"
    wait_until redis-cli ping
  fi
}

install_prerequisites() {
  mkdir -p "$TOOL_DIRECTORY"
  install_debian_packages
  install_node
  install_golangci_lint
  start_postgresql
  start_redis
}
