// The phone's own. In the browser, `device.web.ts` gives the preview's.
export { device } from '../device';
