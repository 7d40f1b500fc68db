import { JPEG_QUALITY, sizeToSend, UnreadablePhoto, type Camera } from './camera-types';

// In a browser, Expo's picker drops every file if one is no image, and its resizing blocks the page.

async function encodeAtSendingSize(uri: string): Promise<Blob> {
  const picked = await fetch(uri);
  const image = await createImageBitmap(await picked.blob());
  try {
    const { width, height } = sizeToSend(image);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('No memory for a canvas');
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    image.close();
  }
}

export const camera: Camera = {
  pick(source) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: source === 'gallery',
      hidden: true,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    return new Promise((resolve) => {
      input.onchange = input.oncancel = () => {
        resolve([...(input.files ?? [])].map((file) => URL.createObjectURL(file)));
        input.remove();
      };
      // Safari forgets an input that is not in the page while the camera is open.
      document.body.appendChild(input).click();
    });
  },

  recover: async () => [],

  async withJpeg(pickedUri, work) {
    const part = await encodeAtSendingSize(pickedUri)
      .catch((cause: unknown) => {
        throw new UnreadablePhoto(cause);
      })
      .finally(() => URL.revokeObjectURL(pickedUri));
    const uri = URL.createObjectURL(part);
    return work({ uri, part, bytes: part.size }).finally(() => URL.revokeObjectURL(uri));
  },
};
