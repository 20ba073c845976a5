#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the package that uses no Android class.
# Needs ktlint, kotlinc and java on PATH, and the output of `npm run build:assets`.
set -euo pipefail
cd "$(dirname "$0")/../.."

protocol_directory=android/app/src/main/java/org/santalikeyboard/app/keyboard/protocol
test_jar=build/kotlin/protocolTests.jar
# The language version that Gradle compiles with, such as 2.2.
kotlin_version=$(sed -n 's/.*kotlinVersion = "\([0-9]*\.[0-9]*\).*/\1/p' android/build.gradle)

(cd android && ktlint --relative 'app/src/**/*.kt' 'protocol-tests/*.kt')

npx tsx scripts/native/writeProtocolFixtures.ts
kotlinc -Werror -language-version "$kotlin_version" -include-runtime -d "$test_jar" \
  "$protocol_directory" android/protocol-tests build/ProtocolFixtures.kt
java -cp "$test_jar" org.santalikeyboard.app.keyboard.protocol.TestRunnerKt
