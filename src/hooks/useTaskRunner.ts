import type { TaskOptions } from '@app/lib/task'
import { useCallback, useEffect, useRef, useState } from 'react'

export type TaskRunner = {
  /** From 0 to 1 while a task runs, else null. */
  progress: number | null
  /** Resolves to undefined if the task is cancelled, or if another one is still running. */
  startTask: <Result>(run: (options: TaskOptions) => Promise<Result>) => Promise<Result | undefined>
  cancelTask: () => void
}

/** Each change of progress renders the screen, so progress advances in this many steps. */
const PROGRESS_STEP_COUNT = 20

/** Runs one long task at a time with its progress, and cancels it when the screen unmounts. */
export function useTaskRunner(): TaskRunner {
  const [progress, setProgress] = useState<number | null>(null)
  const activeController = useRef<AbortController | null>(null)

  const cancelTask = useCallback(() => {
    activeController.current?.abort()
    activeController.current = null
    setProgress(null)
  }, [])
  useEffect(() => cancelTask, [cancelTask])

  const startTask = useCallback<TaskRunner['startTask']>(
    async run => {
      if (activeController.current) return undefined
      const controller = new AbortController()
      const { signal } = controller
      activeController.current = controller
      setProgress(0)
      try {
        const onProgress = (value: number): void =>
          setProgress(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT)
        const result = await run({ signal, onProgress })
        return signal.aborted ? undefined : result
      } catch (error) {
        if (signal.aborted) return undefined
        throw error
      } finally {
        if (!signal.aborted) cancelTask()
      }
    },
    [cancelTask],
  )

  return { progress, startTask, cancelTask }
}
