/** Two of these and a date fit on a card's two lines. */
const MAX_LENGTH = 28;

function fits(name: string): boolean {
  return [...name].length <= MAX_LENGTH;
}

/** Linked areas are mapped under the names of all their villages, with or without the name that riders use. */
export function shortResortName(name: string): string {
  if (fits(name)) return name;
  const parts = name.replace(/\s*\(.*?\)/g, '').split(/\s+[-–—]\s+|\s*[,:]\s+/);
  const short = parts.find((part) => !part.includes('/')) ?? parts[0].split('/')[0].trim();
  if (fits(short)) return short;
  const start = [...short].slice(0, MAX_LENGTH).join('');
  return `${start.replace(/[\s-][^\s-]*$|.$/u, '')}…`;
}
