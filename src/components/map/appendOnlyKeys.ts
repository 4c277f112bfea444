/**
 * Keys that make React replace every child after the first one that changed, so a native map only ever gains children at
 * its end. react-native-maps needs that three ways: on Android, a child put in the middle overwrites its successor's record,
 * which then can never be removed, and a line that is used again keeps its old dashes. On iOS, lines lie in the order in
 * which they were added or changed, whatever their `zIndex`.
 *
 * Call the result once for each child, in order, with all that tells it from another.
 */
export function createAppendOnlyKeys(): (identity: string) => string {
  let digest = 0;
  let count = 0;
  return (identity) => {
    for (let i = 0; i < identity.length; i++) digest = (Math.imul(digest, 131) + identity.charCodeAt(i)) | 0;
    return `${count++} ${digest}`;
  };
}
