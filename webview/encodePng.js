import { Buffer } from 'buffer';

/** Returns `canvas` as PNG bytes. toBlob waits for idle time, which a hidden page may not get. */
export const encodePng = (canvas) =>
  Buffer.from(canvas.toDataURL('image/png').split(',')[1], 'base64');
