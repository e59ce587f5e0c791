# Installs the programs and starts the servers that the tests need. Sourced by .ci/run.

has_command() {
  command -v "$1" >/dev/null
}

wait_until() {
  for _ in $(seq 120); do
    if "$@" >/dev/null 2>&1; then return; fi
    sleep 0.5
  done
  echo "'$*' did not succeed within 60 s" >&2
  return 1
}

install_system_packages() {
  local packages=()
  has_command chromium || packages+=(chromium)
  has_command pg_ctlcluster || packages+=(postgresql)
  has_command redis-server || packages+=(redis-server)
  has_command curl || packages+=(curl ca-certificates)
  python3 -c 'import ensurepip' 2>/dev/null || packages+=(python3-venv)
  if ((${#packages[@]})); then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}" >/dev/null
  fi
}

# Debian has neither Node 24 nor SeaweedFS.
install_from_conda_forge() {
  local prefix="$TOOLS_DIRECTORY/${1%%=*}"
  if [[ ! -d $prefix/bin ]]; then
    if ! has_command micromamba; then
      echo "installing $1 needs micromamba on PATH" >&2
      return 1
    fi
    micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge "$1"
  fi
  export PATH="$prefix/bin:$PATH"
}

install_node() {
  [[ "$(node --version 2>/dev/null)" == v24.* ]] || install_from_conda_forge nodejs=24
}

install_poetry() {
  if has_command poetry; then return; fi
  python3 -m venv "$TOOLS_DIRECTORY/poetry"
  "$TOOLS_DIRECTORY/poetry/bin/pip" install --quiet 'poetry>=2,<3'
  mkdir "$WORK_DIRECTORY/bin"
  ln -s "$TOOLS_DIRECTORY/poetry/bin/poetry" "$WORK_DIRECTORY/bin/"
  export PATH="$WORK_DIRECTORY/bin:$PATH"
}

start_postgresql() {
  if ! pg_isready --quiet --host 127.0.0.1; then
    pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | sort -V | tail -n 1)" main start
    wait_until pg_isready --host 127.0.0.1
  fi
  # A new Debian cluster asks for a password over TCP, so the tests get a role of their own.
  local password
  password="$(python3 -c 'import secrets; print(secrets.token_hex())')"
  (cd / && runuser -u postgres -- psql --quiet --set ON_ERROR_STOP=1) <<SQL
SELECT 'CREATE ROLE remaison_ci' WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'remaison_ci') \gexec
ALTER ROLE remaison_ci LOGIN CREATEDB PASSWORD '$password';
SQL
  export DATABASE_URL="postgresql://remaison_ci:$password@127.0.0.1:5432/remaison_ci"
}

start_redis() {
  if redis-cli ping >/dev/null 2>&1; then return; fi
  redis-server --bind 127.0.0.1 --save '' --dir "$WORK_DIRECTORY" >/dev/null &
  background_pids+=($!)
  wait_until redis-cli ping
}

start_s3_server() {
  install_from_conda_forge seaweedfs
  export TEST_S3_URL=http://127.0.0.1:8333
  mkdir "$WORK_DIRECTORY/s3"
  AWS_ACCESS_KEY_ID=test AWS_SECRET_ACCESS_KEY=test-secret \
    weed server -dir="$WORK_DIRECTORY/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.volumeSizeLimitMB=64 -volume.port=9340 -s3 -s3.port.iceberg=0 \
    >"$WORK_DIRECTORY/s3.log" 2>&1 &
  background_pids+=($!)
  wait_until curl "$TEST_S3_URL"
  echo 's3.bucket.create -name remaison-test' | weed shell -master=127.0.0.1:9333
}
