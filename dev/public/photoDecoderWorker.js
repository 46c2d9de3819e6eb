// The pixel work of dev/stand-ins/browserPhotoDecoder.ts, off the main thread as on a phone.

/** A Samsung panorama ends in a trailer and lacks the end marker, which the browser requires. */
function addMissingEndMarker(data) {
  const hasSamsungTrailer = new TextDecoder().decode(data.slice(-4)) === 'SEFT';
  return hasSamsungTrailer ? new Blob([data, Uint8Array.of(0xff, 0xd9)]).arrayBuffer() : data;
}

/** A JPEG decodes directly at 1/2, 1/4 or 1/8 size. The other eighths alias fine detail. */
async function decodeBlob(blob, sourceSize, scale) {
  const fileData = await blob.arrayBuffer();
  if (new DataView(fileData).getUint16(0) !== 0xffd8 || !('ImageDecoder' in self)) {
    return createImageBitmap(blob);
  }
  const decodeScale = [1 / 8, 1 / 4, 1 / 2].find((candidate) => candidate >= scale) ?? 1;
  const data = await addMissingEndMarker(fileData);
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data,
    transfer: [data],
    desiredWidth: Math.ceil(sourceSize.width * decodeScale),
    desiredHeight: Math.ceil(sourceSize.height * decodeScale),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

async function decodeRegion({ blob, sourceSize, region, outputSize: { width, height } }) {
  const scaleX = width / region.width;
  const scaleY = height / region.height;
  const image = await decodeBlob(blob, sourceSize, Math.max(scaleX, scaleY));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  // Drawing applies the EXIF orientation and converts to sRGB.
  context.drawImage(
    image,
    -Math.round(region.x * scaleX),
    -Math.round(region.y * scaleY),
    Math.round(sourceSize.width * scaleX),
    Math.round(sourceSize.height * scaleY)
  );
  const isOpaque = !(image instanceof ImageBitmap);
  image.close();
  const { buffer } = context.getImageData(0, 0, width, height).data;
  // Frees the canvas's pixels without waiting for garbage collection.
  canvas.width = 0;
  return { buffer, isOpaque };
}

let queue = Promise.resolve();

self.onmessage = ({ data: request, ports: [replyPort] }) => {
  queue = queue
    .then(() => decodeRegion(request))
    .then(
      (result) => replyPort.postMessage({ result }, [result.buffer]),
      (error) => replyPort.postMessage({ errorMessage: String(error) })
    );
};
