import type { Storage } from '@app/device/types'

/** Android's CursorWindow cannot read a larger value, although it can be written. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024

/**
 * - reject: the operation fails and has no effect.
 * - applyThenReject: it takes effect, then reports a failure, as a write on iOS can.
 * - kill, applyThenKill: the process stops before or after it; nothing settles again.
 */
export type Fault = 'reject' | 'applyThenReject' | 'kill' | 'applyThenKill'

/** Keeps values in a Map, and injects faults. A restart is a new instance with the same values. */
export class FakeStorage implements Storage {
  readonly operations: { kind: 'load' | 'save' | 'clear'; key?: string }[] = []
  /** Faults by index in `operations`. */
  readonly faults = new Map<number, Fault>()
  rejectsLoads = false
  rejectsSaves = false
  private isKilled = false
  private pauseEnd?: Promise<void>

  constructor(readonly values = new Map<string, string>()) {}

  load(key: string) {
    return this.runOperation('load', key, () => {
      const value = this.values.get(key) ?? null
      if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) {
        throw new Error(`Value of ${key} exceeds ${MAX_READABLE_BYTES} bytes`)
      }
      return value
    })
  }

  save(key: string, json: string) {
    return this.runOperation('save', key, () => void this.values.set(key, json))
  }

  clear() {
    return this.runOperation('clear', undefined, () => this.values.clear())
  }

  /** Makes every operation slow: none finishes until the returned function is called. */
  pause() {
    let resume = () => {}
    this.pauseEnd = new Promise(resolve => (resume = resolve))
    return resume
  }

  getWrites() {
    return this.operations.filter(({ kind }) => kind !== 'load')
  }

  getStoredText() {
    return Array.from(this.values.values()).join('\n')
  }

  private async runOperation<Result>(
    kind: 'load' | 'save' | 'clear',
    key: string | undefined,
    apply: () => Result,
  ) {
    const isRejected = kind === 'load' ? this.rejectsLoads : this.rejectsSaves
    const fault = isRejected ? 'reject' : this.faults.get(this.operations.length)
    this.operations.push({ kind, key })
    await this.pauseEnd

    if (!this.isKilled && fault?.startsWith('apply')) apply()
    this.isKilled ||= fault === 'kill' || fault === 'applyThenKill'
    if (this.isKilled) return new Promise<never>(() => {})
    if (fault) throw new Error(`Injected fault ${fault} in ${kind} of ${key}`)
    return apply()
  }
}
