export { PushKeeper } from './keeper'
export { HomePushBanner } from './notices'
export { PushSettings } from './settings'
