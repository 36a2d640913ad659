/** The keys that the remote check draws. Snug can be used with only the required ones. */
export const REMOTE_KEYS = [
  { key: 'left', icon: 'caret-back', nameKey: 'systemCheck.keys.left', isRequired: true },
  { key: 'up', icon: 'caret-up', nameKey: 'systemCheck.keys.up', isRequired: true },
  { key: 'down', icon: 'caret-down', nameKey: 'systemCheck.keys.down', isRequired: true },
  { key: 'right', icon: 'caret-forward', nameKey: 'systemCheck.keys.right', isRequired: true },
  { key: 'select', icon: 'radio-button-on', nameKey: 'systemCheck.keys.select', isRequired: true },
  { key: 'rewind', icon: 'play-back', nameKey: 'systemCheck.keys.rewind' },
  { key: 'playPause', icon: 'play', nameKey: 'systemCheck.keys.playPause' },
  { key: 'fastForward', icon: 'play-forward', nameKey: 'systemCheck.keys.fastForward' },
  { key: 'menu', icon: 'menu', nameKey: 'systemCheck.keys.menu' },
];

export const describeRemoteCheck = (t, seenKeys) => {
  const requiredKeys = REMOTE_KEYS.filter(({ isRequired }) => isRequired);
  const seenCount = requiredKeys.filter(({ key }) => seenKeys.includes(key)).length;
  return {
    title: t('systemCheck.remote'),
    status: seenCount === requiredKeys.length ? 'pass' : 'untested',
    value: t('systemCheck.remoteValue', { seenCount, keyCount: requiredKeys.length }),
    advice: t('systemCheck.remoteAdvice'),
  };
};
