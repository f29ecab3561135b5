import { useAppSelector } from '@app/hooks/storeHooks'
import { useTaskRunner } from '@app/hooks/useTaskRunner'
import type { TagSet } from '@app/lib/models'
import { findRedundantPairs, type RedundantPair } from '@app/lib/redundancy'
import { selectSets } from '@app/modules/selectors'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

export type RedundancyScan = {
  /** Null until a scan of the current sets has finished. */
  pairs: RedundantPair[] | null
  progress: number | null
  startScan: () => void
  cancelScan: () => void
}

/** Scans whenever the screen is in view with sets that have not been scanned. */
export function useRedundancyScan(): RedundancyScan {
  const sets = useAppSelector(selectSets)
  const { progress, startTask, cancelTask } = useTaskRunner()
  const [result, setResult] = useState<{ sets: TagSet[]; pairs: RedundantPair[] } | null>(null)
  const pairs = result?.sets === sets ? result.pairs : null
  const isCurrent = pairs !== null

  const startScan = useCallback(() => {
    void startTask(options => findRedundantPairs(sets, options)).then(foundPairs => {
      if (foundPairs) setResult({ sets, pairs: foundPairs })
    })
  }, [sets, startTask])
  useFocusEffect(
    useCallback(() => {
      if (!isCurrent) startScan()
      return cancelTask
    }, [isCurrent, startScan, cancelTask]),
  )
  return { pairs, progress, startScan, cancelScan: cancelTask }
}
