// Generates the native projects in a temporary directory and checks that the data stays on the device.
import configPlugins from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { runExpo } from './expoCli.mjs'

const MIN_DATABASE_MEGABYTES = 1_024
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sharpset-prebuild-'))
const readProjectFile = relativePath =>
  readFileSync(path.join(projectDirectory, relativePath), 'utf8')
const readManifest = async sourceSet =>
  (
    await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`),
    )
  ).manifest

/** Returns the permissions that remain after merging `manifests`, in ascending priority. */
function listPermissions(manifests) {
  const permissions = new Set()
  for (const { $: attributes } of manifests.flatMap(
    manifest => manifest['uses-permission'] ?? [],
  )) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name'])
    else permissions.add(attributes['android:name'])
  }
  return [...permissions]
}

try {
  for (const entry of ['app.json', 'package.json', 'index.ts', 'plugins', 'src/assets']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true })
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction')
  runExpo(['prebuild', '--no-install'], projectDirectory)

  const mainManifest = await readManifest('main')
  const application = mainManifest.application[0].$
  assert.deepEqual(listPermissions([mainManifest, await readManifest('release')]), [
    'android.permission.VIBRATE',
  ])
  assert.equal(application['android:allowBackup'], 'false')
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules')
  assert.match(
    readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>.*domain="database"/,
  )

  const databaseMegabytes = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(
    readProjectFile('android/gradle.properties'),
  )?.[1]
  assert(
    Number(databaseMegabytes) >= MIN_DATABASE_MEGABYTES,
    `AsyncStorage_db_size_in_MB is ${databaseMegabytes}`,
  )
  assert.match(
    readProjectFile('ios/Sharpset/Info.plist'),
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
  )
  console.log(
    `Release permissions: VIBRATE only. Backup: off. Database cap: ${databaseMegabytes} MB.`,
  )
} finally {
  rmSync(projectDirectory, { recursive: true })
}
