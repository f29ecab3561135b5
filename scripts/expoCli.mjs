import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'

const require = createRequire(import.meta.url)
const expoCliPath = require.resolve('expo/bin/cli')
const polyfillPath = require.resolve('../dev/promiseWithResolvers.cjs')

/** Runs the Expo CLI without network access or telemetry. Throws if it fails. */
export function runExpo(commandArguments, workingDirectory = process.cwd()) {
  execFileSync(process.execPath, ['--require', polyfillPath, expoCliPath, ...commandArguments], {
    cwd: workingDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}
