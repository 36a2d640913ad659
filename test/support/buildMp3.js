const FRAME_IDS = {
  title: 'TIT2',
  artist: 'TPE1',
  album: 'TALB',
  albumArtist: 'TPE2',
  year: 'TYER',
  disc: 'TPOS',
  track: 'TRCK',
};
// One silent MPEG-1 Layer III frame: 128 kbit/s, 44.1 kHz, 26 ms.
const AUDIO_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0xc0])], 417);

const buildFrame = (frameId, body) => {
  const header = Buffer.concat([Buffer.from(frameId)], 10);
  header.writeUInt32BE(body.length, 4);
  return Buffer.concat([header, body]);
};

const buildTextFrame = ([name, value]) =>
  buildFrame(
    FRAME_IDS[name],
    Buffer.concat([Buffer.from([1]), Buffer.from(`\ufeff${value}`, 'utf16le')]),
  );

const buildPictureFrame = (cover) =>
  buildFrame('APIC', Buffer.concat([Buffer.from('\0image/jpeg\0\x03\0'), cover]));

/** Returns an ID3v2.3 tag in UTF-16. The `cover` bytes come first, so text follows a picture. */
export const buildId3Tag = ({ cover, ...texts }) => {
  const frames = Buffer.concat([
    ...(cover ? [buildPictureFrame(cover)] : []),
    ...Object.entries(texts).map(buildTextFrame),
  ]);
  const size = [21, 14, 7, 0].map((shift) => (frames.length >> shift) & 0x7f);
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(size), frames]);
};

export const buildMpegAudio = (frameCount = 8) =>
  Buffer.concat(Array(frameCount).fill(AUDIO_FRAME));

/** Returns a playable MP3 file with `tags`, whose keys are `cover` and those of FRAME_IDS. */
export const buildMp3 = (tags, frameCount) =>
  Buffer.concat([buildId3Tag(tags), buildMpegAudio(frameCount)]);
