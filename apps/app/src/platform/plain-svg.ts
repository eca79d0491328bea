/**
 * Stands for react-native-svg on the web, where only icons and QR codes use it. A browser has these
 * elements itself, and the library would be a twentieth of the guest's page.
 */
export const Svg = 'svg'
export const Circle = 'circle'
export const Ellipse = 'ellipse'
export const G = 'g'
export const Line = 'line'
export const Path = 'path'
export const Polygon = 'polygon'
export const Polyline = 'polyline'
export const Rect = 'rect'
