export { previewDevice as device } from '../preview/device';
