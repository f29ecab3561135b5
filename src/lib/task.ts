/** A long computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type Task<Result> = Generator<number, Result, void>

export type TaskOptions = { onProgress?: (progress: number) => void; signal?: AbortSignal }

/** Leaves more than half of a 60 Hz frame for input and rendering. */
const TIME_SLICE_MS = 6

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next()
  while (!step.done) step = task.next()
  return step.value
}

/** Runs `task` in slices between timer callbacks. Rejects with an AbortError if `signal` aborts. */
export async function runTaskAsync<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  for (;;) {
    if (signal?.aborted) {
      throw Object.assign(new Error('runTaskAsync: signal was aborted'), { name: 'AbortError' })
    }
    const deadline = Date.now() + TIME_SLICE_MS
    let step = task.next()
    while (!step.done && Date.now() < deadline) step = task.next()
    if (step.done) {
      onProgress?.(1)
      return step.value
    }
    onProgress?.(step.value)
    await new Promise(resolve => setTimeout(resolve, 0))
  }
}

/** Maps `items`, yielding after each one a progress between `start` and `end`. */
export function* mapWithProgress<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  [start, end]: readonly [number, number] = [0, 1],
): Task<Result[]> {
  const results: Result[] = []
  for (const item of items) {
    results.push(mapItem(item, results.length))
    yield start + ((end - start) * results.length) / items.length
  }
  return results
}

/** Runs `task` as one step of a larger task, with its progress between `start` and `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  [start, end]: readonly [number, number],
): Task<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value
    yield start + (end - start) * step.value
  }
}
