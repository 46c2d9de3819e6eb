/** Converts straight RGBA to premultiplied RGBA, in place. */
export function premultiplyAlpha(data: Uint8Array): Uint8Array {
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3];
    for (let channel = 0; alpha < 255 && channel < 3; channel += 1) {
      data[offset + channel] = Math.round((data[offset + channel] * alpha) / 255);
    }
  }
  return data;
}
