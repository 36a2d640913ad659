const LINEAR_VALUES = Array.from({ length: 256 }, (_, value) =>
  value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
);

export const getLuminance = (red, green, blue) =>
  0.2126 * LINEAR_VALUES[red] + 0.7152 * LINEAR_VALUES[green] + 0.0722 * LINEAR_VALUES[blue];

const getHexLuminance = (hexColor) =>
  getLuminance(...hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16)));

/** The WCAG contrast ratio of two six-digit colours. */
export const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getHexLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};
