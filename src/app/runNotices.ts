// The phone's own. In the browser, `runNotices.web.ts` gives the preview's.
export { runNotices } from '../device/runNotice';
