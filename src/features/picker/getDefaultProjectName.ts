import { format } from 'date-fns/format';

/** Returns "January 9", or "January 9 (2)" when that name is taken. */
export function getDefaultProjectName(date: Date, existingNames: string[]): string {
  const baseName = format(date, 'MMMM d');
  let name = baseName;
  for (let number = 2; existingNames.includes(name); number += 1) {
    name = `${baseName} (${number})`;
  }
  return name;
}
