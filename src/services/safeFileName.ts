/** File systems allow 255 bytes, and a character can take four. */
const MAX_STEM_LENGTH = 60;

/** A name that stays one visible file in one folder, whatever a rider has called a run. It keeps its extension. */
export function safeFileName(fileName: string): string {
  const dot = fileName.lastIndexOf('.');
  const words = fileName.slice(0, dot).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['ride'];
  return Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('') + fileName.slice(dot);
}
