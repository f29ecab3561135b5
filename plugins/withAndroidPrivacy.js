const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')
const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')

// `blockedPermissions` would also remove INTERNET from debug builds, which need it for Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`

// From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `<exclude domain="${domain}" path="."/>`)
  .join('')
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`

const SOURCE_FILES = {
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
  'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
}

async function writeSourceFiles(config) {
  for (const [relativePath, content] of Object.entries(SOURCE_FILES)) {
    const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src', relativePath)
    await mkdir(path.dirname(filePath), { recursive: true })
    await writeFile(filePath, content)
  }
  return config
}

function referenceExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
  return config
}

/** Keeps the data on the device: no network in release builds, and no system backup or transfer. */
module.exports = function withAndroidPrivacy(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeSourceFiles]),
    referenceExtractionRules,
  )
}
