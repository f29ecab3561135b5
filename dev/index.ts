import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from '../App'
import { createPreviewDevice } from './previewDevice'

void createPreviewDevice(new URLSearchParams(location.search)).then(device => {
  registerRootComponent(() => createElement(App, { device }))
})
