// Draws the app icons and the splash image: a sharp sign with one corner cut away.
import { chromium } from '@playwright/test'
import which from 'which'

const SIZE = 1024

const IMAGES = [
  { name: 'icon', scale: 1, background: '#0E5560' },
  { name: 'icon-dark', scale: 1, background: '#0C1415', color: '#7FD3DE' },
  // Android shows only the central two thirds of an adaptive icon.
  { name: 'adaptive-icon', scale: 0.68 },
  { name: 'monochrome-icon', scale: 0.68, cutColor: '#FFFFFF' },
  { name: 'splash', scale: 1.15 },
]

function drawIcon({ scale, background = 'none', color = '#FFFFFF', cutColor = '#FFB59E' }) {
  return `<svg width="${SIZE}" height="${SIZE}" viewBox="-512 -512 1024 1024" style="display:block">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale}) skewY(-12)" fill="${color}">
      <rect x="-152" y="-320" width="68" height="640" rx="10"/>
      <rect x="84" y="-320" width="68" height="640" rx="10"/>
      <path d="M-262 -172H226L178 -68H-262Z"/>
      <rect x="-262" y="68" width="524" height="104"/>
      <path d="M256 -190H328V-86H208Z" fill="${cutColor}"/>
    </g>
  </svg>`
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
})
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } })
for (const image of IMAGES) {
  await page.setContent(`<body style="margin:0">${drawIcon(image)}</body>`)
  await page.screenshot({
    path: `src/assets/images/${image.name}.png`,
    omitBackground: !image.background,
  })
}
await browser.close()
