import type { TaskOptions } from '@app/lib/task'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTaskRunner } from './useTaskRunner'

type FocusedTask<Result> = {
  /** The latest result. Unless `isCurrent`, it comes from an earlier `run`. */
  result?: Result
  isCurrent: boolean
  progress: number | null
  restartTask: () => void
  cancelTask: () => void
}

/** Runs `run`, a memoized function, whenever the screen is in view without its result. */
export function useFocusedTask<Result>(
  run: (options: TaskOptions) => Promise<Result>,
): FocusedTask<Result> {
  const { progress, startTask, cancelTask } = useTaskRunner()
  const [lastRun, setLastRun] = useState<{ run: typeof run; result: Result }>()
  const isCurrent = lastRun?.run === run

  const restartTask = useCallback(() => {
    void startTask(run).then(result => result !== undefined && setLastRun({ run, result }))
  }, [run, startTask])
  useFocusEffect(
    useCallback(() => {
      if (!isCurrent) restartTask()
      return cancelTask
    }, [isCurrent, restartTask, cancelTask]),
  )
  return { result: lastRun?.result, isCurrent, progress, restartTask, cancelTask }
}
