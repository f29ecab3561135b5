import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Runs the Expo CLI without network access or telemetry. Throws if it fails. */
export function runExpo(commandArguments, workingDirectory = process.cwd()) {
  execFileSync(process.execPath, [expoCliPath, ...commandArguments], {
    cwd: workingDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}
