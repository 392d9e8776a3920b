# shellcheck shell=bash
# Puts swift, swiftc, kotlin, kotlinc and ktlint on PATH, installing whichever are missing.
# Source it from bash, as root, on Debian. Needs micromamba to install the Kotlin tools.

BIDE_SWIFT_ROOT=${BIDE_SWIFT_ROOT:-/opt/bide/swift}
BIDE_KOTLIN_PREFIX=${BIDE_KOTLIN_PREFIX:-/opt/bide/kotlin}
BIDE_BIN_DIRECTORY=${BIDE_BIN_DIRECTORY:-/opt/bide/bin}

install_debian_packages() {
  dpkg --status "$@" >/dev/null 2>&1 && return
  apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

# Writes standard input to an executable named $1 in BIDE_BIN_DIRECTORY.
write_launcher() {
  local launcher="$BIDE_BIN_DIRECTORY/$1"
  mkdir -p "$BIDE_BIN_DIRECTORY" && cat >"$launcher.$$" && chmod +x "$launcher.$$" && mv "$launcher.$$" "$launcher"
}

# Debian 12 has no Swift, so trixie's is installed in a chroot.
install_swift_root() {
  [ -e "$BIDE_SWIFT_ROOT/var/lib/dpkg/info/swiftlang-dev.list" ] && return
  install_debian_packages debootstrap && apt-get update -qq || return
  local mirror_url
  # shellcheck disable=SC2016
  mirror_url=$(apt-get indextargets --format '$(REPO_URI)' 'Origin: Debian' 'Label: Debian' | sed -n 1p)
  # The mount namespace releases debootstrap's mounts even if it is interrupted.
  unshare --mount debootstrap --variant=minbase \
    --include=swiftlang,swiftlang-dev,libc6-dev,libstdc++-14-dev,tzdata \
    trixie "$BIDE_SWIFT_ROOT" "${mirror_url:?apt has no source with Origin=Debian}"
}

# The launchers see the working directory and nothing else of the host.
install_swift() {
  install_swift_root || return
  local tool
  for tool in swift swiftc; do
    write_launcher "$tool" <<EOF || return
#!/bin/sh
exec unshare --mount sh -ec '
  mkdir -p "\$0\$PWD"
  mount --bind "\$PWD" "\$0\$PWD"
  mount -t proc proc "\$0/proc"
  exec chroot "\$0" env --chdir="\$PWD" --unset=TMPDIR HOME=/root PATH=/usr/bin "\$@"
' "$BIDE_SWIFT_ROOT" $tool "\$@"
EOF
  done
}

install_kotlin() {
  if [ ! -x "$BIDE_KOTLIN_PREFIX/bin/kotlinc" ] || [ ! -x "$BIDE_KOTLIN_PREFIX/bin/ktlint" ]; then
    micromamba create --yes --quiet --prefix "$BIDE_KOTLIN_PREFIX" --channel conda-forge \
      kotlin=2.3.20 ktlint=1.8.0 || return
  fi
  local tool
  for tool in kotlin kotlinc ktlint; do
    write_launcher "$tool" <<EOF || return
#!/bin/sh
export CONDA_PREFIX="$BIDE_KOTLIN_PREFIX" JAVA_HOME="$BIDE_KOTLIN_PREFIX/lib/jvm"
exec "$BIDE_KOTLIN_PREFIX/bin/$tool" "\$@"
EOF
  done
}

install_native_toolchain() {
  hash swift swiftc 2>/dev/null || install_swift || return
  hash kotlin kotlinc ktlint 2>/dev/null || install_kotlin || return
  install_debian_packages junit4 libandroid-json-org-java
}

install_native_toolchain
export PATH="$PATH:$BIDE_BIN_DIRECTORY"
