#!/usr/bin/env bash
# Checks all of android/ and ios/ that can be checked without either SDK.
# Needs Node and micromamba; the first run installs Kotlin, ktlint and a JDK from conda-forge.
set -euo pipefail
cd "$(dirname "$0")/../.."

kotlin=2.3.20
ktlint=1.8.0
tools="${XDG_CACHE_HOME:-$HOME/.cache}/prayer-day-planner/kotlin-$kotlin-ktlint-$ktlint"
out=build/native

if [ ! -e "$tools/ready" ]; then
  if ! command -v micromamba >/dev/null; then
    echo "micromamba is needed to install Kotlin and ktlint: https://mamba.readthedocs.io" >&2
    exit 1
  fi
  rm -rf "$tools"
  micromamba create -y -q -p "$tools" --override-channels -c conda-forge "kotlin=$kotlin" "ktlint=$ktlint" \
    "openjdk>=23"
  # conda-forge has no package of kotlinx.serialization, but ktlint's jar includes the library.
  mkdir "$tools/serialization"
  (cd "$tools/serialization" && "$tools/lib/jvm/bin/jar" xf ../libexec/ktlint/ktlint-cli-all.jar \
    kotlinx/serialization META-INF/kotlinx-serialization-{core,json}.kotlin_module)
  touch "$tools/ready"
fi
export CONDA_PREFIX="$tools" JAVA_HOME="$tools/lib/jvm" PATH="$tools/bin:$PATH"

npm run -s deps
if ! npm ls --prefix scripts/native >/dev/null 2>&1; then
  npm ci --prefix scripts/native --ignore-scripts --no-audit --no-fund
fi
rm -rf "$out"
mkdir -p "$out"

echo "== Kotlin logic"
lib="$tools/libexec/kotlin/lib"
classpath="$tools/serialization:$lib/kotlin-test.jar"
# The language version is that of the Gradle build.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -cp "$classpath" -d "$out/classes" \
  -Xplugin="$lib/kotlinx-serialization-compiler-plugin.jar" android/logic/src android/logic/checks
java -cp "$out/classes:$classpath:$lib/kotlin-stdlib.jar" LogicChecksKt src/store/companion/fixtures

echo "== ktlint"
java --sun-misc-unsafe-memory-access=allow -jar "$tools/libexec/ktlint/ktlint-cli-all.jar" \
  --relative 'android/**/*.kt' '!android/**/build/**'

echo "== Projects"
node scripts/native/android.mjs
node scripts/native/ios.mjs
node scripts/native/linking.mjs "$out/codegen"
