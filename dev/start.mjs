// Starts one offline Expo server for the phone (index.ts) and the browser preview (dev/index.ts).
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { connect } from 'node:net'

const port = process.env.PORT ?? '8081'
const require = createRequire(import.meta.url)
const expoCliPath = require.resolve('expo/bin/cli')
const polyfillPath = require.resolve('./promiseWithResolvers.cjs')
// Expo prints its QR code and key commands just after it starts to listen.
const BANNER_DELAY_MS = 2_000

function printAddressWhenListening() {
  const socket = connect(Number(port), 'localhost', () => {
    socket.end()
    setTimeout(
      () => console.log(`\n› Browser preview: http://localhost:${port}/index.html\n`),
      BANNER_DELAY_MS,
    )
  })
  socket.on('error', () => setTimeout(printAddressWhenListening, 500))
}

const server = spawn(
  process.execPath,
  [
    '--require',
    polyfillPath,
    expoCliPath,
    'start',
    '--offline',
    '--port',
    port,
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FOLDER: 'dev/public' },
  },
)
server.on('exit', exitCode => process.exit(exitCode ?? 0))
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal))
printAddressWhenListening()
