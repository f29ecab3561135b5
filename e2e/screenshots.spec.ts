import { SCENES, SETTLE_TIME_MS } from './scenes'
import { test } from './support/Preview'

const SCREENS = [
  { name: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: 'small', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: 'tablet', width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
]

for (const { name: screenName, insets, ...viewport } of SCREENS) {
  test.describe(screenName, () => {
    test.use({ viewport })

    for (const scene of SCENES) {
      test(scene.name, async ({ preview, page }) => {
        const session = await page.context().newCDPSession(page)
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
        await preview.open(scene.query)
        await scene.reach?.(preview)
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme })
          await page.waitForTimeout(SETTLE_TIME_MS)
          await page.screenshot({
            path: `screenshots/${screenName}-${colorScheme}/${scene.name}.png`,
          })
        }
      })
    }
  })
}
