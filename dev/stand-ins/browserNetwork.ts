export function getSearchUrl(): string {
  return 'http://localhost:8787';
}

export async function fetchBytes(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}
