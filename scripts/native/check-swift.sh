#!/bin/sh
# Parses and lints every Swift file, and tests the platform-free package in ios/Core.
# Needs `swift` 6 on PATH, and build/protocolFixtures.json from writeProtocolFixtures.ts.
set -eu

cd "$(dirname "$0")/../../ios"

if [ ! -f ../build/protocolFixtures.json ]; then
  echo 'build/protocolFixtures.json is missing. Run: npm run build:assets && npx tsx scripts/native/writeProtocolFixtures.ts' >&2
  exit 1
fi

swift_files=$(find Core/Package.swift Core/Sources Core/Tests KeyboardExtension SantaliKeyboard Shared -name '*.swift')

# The file names contain no spaces, so word splitting yields one argument for each.
swiftc -parse $swift_files
swift format lint --strict $swift_files
swift test --package-path Core --disable-swift-testing -Xswiftc -warnings-as-errors
