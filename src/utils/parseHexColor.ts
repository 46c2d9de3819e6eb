/** Accepts 3 or 6 digits, with or without "#". Returns uppercase `#RRGGBB`, or null if invalid. */
export function parseHexColor(input: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(input.trim())?.[1].toUpperCase();
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
