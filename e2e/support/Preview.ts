import { test as base, expect, type Locator, type Page } from '@playwright/test'

type Role = Parameters<Page['getByRole']>[0]
type Name = string | RegExp

/** A Wednesday, which the sample data is built around. */
const PREVIEW_TIME = '2027-01-13T12:00:00Z'

/** Drives the browser preview by role and label, as a user or a screen reader would. */
export class Preview {
  constructor(readonly page: Page) {}

  async open(query = '') {
    await this.page.goto(`/index.html?${query}&now=${PREVIEW_TIME}`)
    await expect(this.getControl('sharpset', 'heading')).toBeVisible({ timeout: 60_000 })
  }

  /** Sheets and dialogs come last in the document, and so take precedence over the screen. */
  getControl(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last()
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first()
  }

  async tap(name: Name, role: Role = 'button') {
    await this.getControl(name, role).click()
  }

  async tapInOrder(...names: Name[]) {
    for (const name of names) await this.tap(name)
  }

  async openTab(name: string) {
    await this.tap(name, 'tab')
  }

  async fill(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text)
  }

  async chooseFile(name: string, content: string | Buffer) {
    const chooser = this.page.waitForEvent('filechooser')
    await this.tap(/^Choose a file/)
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
  }

  async readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText())
  }

  async scrollBy(pixels: number) {
    const { width, height } = this.page.viewportSize()!
    await this.page.mouse.move(width / 2, height / 2)
    await this.page.mouse.wheel(0, pixels)
  }

  async throttleCpu(rate: number) {
    const session = await this.page.context().newCDPSession(this.page)
    await session.send('Emulation.setCPUThrottlingRate', { rate })
  }
}

/** Every test fails on an uncaught error, and on any request that leaves the preview's origin. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, runTest) => {
    const problems: string[] = []
    page.on('pageerror', error => problems.push(`Uncaught error: ${error.stack}`))
    page.on('websocket', socket => problems.push(`WebSocket: ${socket.url()}`))
    await page.context().route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`Request: ${route.request().url()}`)
        return route.abort()
      },
    )
    await runTest(new Preview(page))
    expect(problems).toEqual([])
  },
})
