import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import { SCENES, SETTLE_TIME_MS } from './scenes'
import { test } from './support/Preview'

const MIN_TOUCH_SIZE = 44
const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'tab', 'radio', 'checkbox', 'switch'].map(role => `[role=${role}]`),
].join()

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))
}

function findSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    )
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible in both themes`, async ({ preview, page }) => {
    await preview.open(scene.query)
    await scene.reach?.(preview)
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(SETTLE_TIME_MS)
      expect.soft(await findSeriousViolations(page)).toEqual([])
    }
    expect(await findSmallControls(page)).toEqual([])
  })
}
