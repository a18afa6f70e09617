name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

env:
  APK: android/app/build/outputs/apk/release/app-release-unsigned.apk

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build an unsigned release
        working-directory: android
        run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
      - name: Check that it cannot reach the network
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions "$APK" > permissions.txt
          cat permissions.txt
          ! grep -q android.permission.INTERNET permissions.txt
      - uses: actions/upload-artifact@v4
        with:
          name: gotgan-android-unsigned
          path: ${{ env.APK }}
          if-no-files-found: error
