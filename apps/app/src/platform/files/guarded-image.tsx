/** An image whose request needs its headers, as a guest's does. A phone's images always send them. */
export { RemoteImage as GuardedImage } from './remote-image'
