export { ExportError } from './features';
export {
  exportsIn,
  readExports,
  type ExportFiles,
  type MappedResort,
  type ReadProgress,
  type ReadResorts,
} from './readExports';
