import sharp from 'sharp';

const fiftyMegapixels = (channels: 3 | 4) =>
  sharp({ create: { width: 8160, height: 6120, channels, background: '#c8641480' } });

/** Within every limit, yet a decoder would hold all of it: 300 and 400 MB. */
export const heavyImages = {
  'progressive JPEG': () =>
    fiftyMegapixels(3).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
  'interlaced 16-bit PNG': () =>
    fiftyMegapixels(4)
      .toColourspace('rgb16')
      .png({ progressive: true, compressionLevel: 1 })
      .toBuffer(),
};
