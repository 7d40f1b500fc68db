// The build that reads only JPEG and HEIC, at half the size.
declare module 'exifr/dist/lite.umd.js' {
  export { parse } from 'exifr';
}
