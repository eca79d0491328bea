/**
 * Stands for react-native-svg on the guest's web page, which draws icons and nothing else. A browser has
 * these elements itself, and the library would be a twentieth of the page's weight.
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
