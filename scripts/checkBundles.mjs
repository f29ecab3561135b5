// Exports the iOS and Android bundles, then checks their size and that they hold only app code.
import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { runExpo } from './expoCli.mjs'

const OUTPUT_DIRECTORY = 'build/native'
const MAX_BYTECODE_BYTES = 6_000_000
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|benchmarks)\/|^\/?src\/.*__tests__/

// The Hermes compiler has no Linux build for Arm, where only the contents can be checked.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64')

runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
])

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
)
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const byteCount = statSync(bundlePath).size
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} files`)

  assert(
    sources.some(source => /^\/?src\/store\.ts$/.test(source)),
    `${bundlePath}.map has no project-relative paths`,
  )
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${bundlePath} contains development files`,
  )
  assert(
    !hasHermesCompiler || byteCount < MAX_BYTECODE_BYTES,
    `${bundlePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  )
}
