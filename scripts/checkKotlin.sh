#!/usr/bin/env bash
# Compiles the Android module against stand-ins for Android and Expo, and runs its tests on the JVM.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v kotlinc >/dev/null; then
  if ! command -v micromamba >/dev/null; then
    echo 'The Kotlin check needs kotlinc 2 on the path, or micromamba to fetch it from conda-forge. Neither was found.' >&2
    exit 1
  fi
  compiler="${XDG_CACHE_HOME:-$HOME/.cache}/ski-run-tracker/kotlin"
  [ -x "$compiler/bin/kotlinc" ] || micromamba create -y -q -p "$compiler" -c conda-forge kotlin
  # conda-forge's launchers find the compiler through CONDA_PREFIX.
  export CONDA_PREFIX="$compiler" JAVA_HOME="$compiler/lib/jvm" PATH="$compiler/bin:$PATH"
fi

classes=$(mktemp -d)
trap 'rm -rf "$classes"' EXIT
kotlinc -Werror modules/ride-motion/android/src tests/device/kotlin -d "$classes"
kotlin -classpath "$classes" RideMotionTestKt
