name: iOS

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    # The on-device model needs the SDK of Xcode 26 or later.
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - name: Install pods
        working-directory: ios
        run: bundle exec pod install
      - name: Build an unsigned release
        working-directory: ios
        run: >-
          xcodebuild -workspace Gotgan.xcworkspace -scheme Gotgan
          -configuration Release -destination generic/platform=iOS
          -derivedDataPath DerivedData CODE_SIGNING_ALLOWED=NO build
      - name: Check that the Live Activity is embedded
        run: test -d ios/DerivedData/Build/Products/Release-iphoneos/Gotgan.app/PlugIns/LiveStatus.appex
