import { MAX_POST_COUNT, MAX_SET_COUNT } from './limits'

export const SAVE_FAILURE_MESSAGE = "Couldn't save; try again"
export const ADVISORY_MESSAGE = 'Advisory only; platform limits vary.'
export const NO_SET_LABEL = 'No set'
export const SET_LIMIT_MESSAGE = `The library holds up to ${MAX_SET_COUNT.toLocaleString('en-US')} sets. Delete one to make room.`
export const POST_LIMIT_MESSAGE = `History holds up to ${MAX_POST_COUNT.toLocaleString('en-US')} posts. Delete one to make room.`
