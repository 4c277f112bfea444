export { runNotices } from '../preview/runNotices';
