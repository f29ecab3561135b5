// Builds the browser preview, with production React, as static files for Playwright.
import { cpSync, mkdirSync, rmSync } from 'node:fs'
import { runExpo } from './expoCli.mjs'

const outputDirectory = 'build/preview'

rmSync(outputDirectory, { recursive: true, force: true })
mkdirSync(`${outputDirectory}/dev`, { recursive: true })
cpSync('dev/public', outputDirectory, { recursive: true })
runExpo([
  'export:embed',
  ...['--platform', 'web', '--entry-file', 'dev/index.ts', '--dev', 'false'],
  ...['--bundle-output', `${outputDirectory}/dev/index.bundle`, '--assets-dest', outputDirectory],
])
