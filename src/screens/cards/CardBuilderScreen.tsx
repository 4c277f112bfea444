export function CardBuilderScreen(): null {
  return null;
}
