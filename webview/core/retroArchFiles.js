export const ROM_DIRECTORY = '/roms';
export const SAVE_DIRECTORY = '/saves';
export const SYSTEM_DIRECTORY = '/system';

const CONFIGURATION_PATH = '/home/web_user/.config/retroarch/retroarch.cfg';
const FAST_FORWARD_RATIO = 3;
const REWIND_GRANULARITY_FRAMES = 6;
const AUDIO_LATENCY_MS = 64;
const ASPECT_RATIO_INDEX_4_3 = 0;

// RetroArch reads `video_smooth` only at startup, so smooth scaling is a filtered pass-through shader.
const SMOOTH_PRESET = { shaders: 1, shader0: 'smooth.glsl', filter_linear0: true };
const PASS_THROUGH_SHADER = `
#if defined(VERTEX)
attribute vec4 VertexCoord;
attribute vec4 TexCoord;
uniform mat4 MVPMatrix;
varying vec2 coordinate;
void main() { gl_Position = MVPMatrix * VertexCoord; coordinate = TexCoord.xy; }
#elif defined(FRAGMENT)
#ifdef GL_FRAGMENT_PRECISION_HIGH
precision highp float;
#else
precision mediump float;
#endif
uniform sampler2D Texture;
varying vec2 coordinate;
void main() { gl_FragColor = vec4(texture2D(Texture, coordinate).rgb, 1.0); }
#endif
`;

export const formatSettings = (settings) =>
  Object.entries(settings)
    .map(([key, value]) => `${key} = "${value}"\n`)
    .join('');

/** Returns the files that RetroArch reads at startup, as an object of path to text. */
export const getRetroArchFiles = ({ canRewind }) => ({
  [CONFIGURATION_PATH]: formatSettings({
    savefile_directory: SAVE_DIRECTORY,
    sort_savefiles_enable: false,
    system_directory: SYSTEM_DIRECTORY,
    aspect_ratio_index: ASPECT_RATIO_INDEX_4_3,
    // The file system is discarded with the page, and writing these delays the start.
    config_save_on_exit: false,
    history_list_enable: false,
    video_vsync: true,
    video_smooth: false,
    // Snug shows its own messages.
    video_font_enable: false,
    menu_enable_widgets: false,
    audio_latency: AUDIO_LATENCY_MS,
    fastforward_ratio: FAST_FORWARD_RATIO,
    rewind_enable: canRewind,
    rewind_granularity: REWIND_GRANULARITY_FRAMES,
  }),
  '/shader/shader.glslp': formatSettings(SMOOTH_PRESET),
  '/shader/smooth.glsl': PASS_THROUGH_SHADER,
  // RetroArch ignores a configured directory that does not exist.
  [`${SAVE_DIRECTORY}/.keep`]: '',
  [`${SYSTEM_DIRECTORY}/.keep`]: '',
});

/** Returns RetroArch's command line. Its log (`-v`) is the only report of a failed load. */
export const getRetroArchArguments = ({ devices }, romPath) => [
  '-v',
  ...devices.flatMap((device, index) => (device ? [`--device=${index + 1}:${device}`] : [])),
  romPath,
];
