import { mapWithProgress, runTaskAsync, scaleProgress } from '../task'

/** Each step advances the clock past a time slice. */
function createSlowTask(onStep) {
  let time = 0
  jest.spyOn(Date, 'now').mockImplementation(() => time)
  return mapWithProgress([1, 2, 3], step => {
    time += 100
    onStep(step)
  })
}

afterEach(() => jest.restoreAllMocks())

test('lets a timer run between slices', async () => {
  const events = []
  setTimeout(() => events.push('timer'), 0)
  await runTaskAsync(createSlowTask(step => events.push(step)))
  expect(events).toEqual([1, 'timer', 2, 3])
})

test('runs no further step after an abort', async () => {
  const controller = new AbortController()
  const onStep = jest.fn(() => controller.abort())
  await expect(runTaskAsync(createSlowTask(onStep), { signal: controller.signal })).rejects.toThrow(
    'aborted',
  )
  expect(onStep).toHaveBeenCalledTimes(1)
})

test('scales the progress of a step into its range', () => {
  expect([...scaleProgress(mapWithProgress([1, 2], String), [0.5, 1])]).toEqual([0.75, 1])
})
