// react-native-maps crashes a browser as it loads.
export { SvgSurface as Surface } from './SvgSurface';
