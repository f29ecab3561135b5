import { createExpoDevice } from '@app/device/expoDevice'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from './App'

const device = createExpoDevice()

registerRootComponent(() => createElement(App, { device }))
