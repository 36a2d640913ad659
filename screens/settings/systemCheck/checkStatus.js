/**
 * A check is `{ title, status, value, advice, onPress }`. Its `advice` shows unless it has passed,
 * and `status` is a key of this table.
 */
export const STATUS_MARKS = {
  pass: { icon: 'checkmark-circle', color: 'successText', labelKey: 'systemCheck.status.pass' },
  attention: { icon: 'warning', color: 'warningText', labelKey: 'systemCheck.status.attention' },
  untested: {
    icon: 'ellipse-outline',
    color: 'secondaryText',
    labelKey: 'systemCheck.status.untested',
  },
  pending: {
    icon: 'ellipsis-horizontal',
    color: 'secondaryText',
    labelKey: 'systemCheck.status.pending',
  },
};

export const getStatus = (hasPassed) => (hasPassed ? 'pass' : 'attention');

/** Returns the `status` and `value` of a check on `query`, from `describeData(data)` once it has any. */
export const describeQuery = (t, query, describeData) => {
  if (query.isError) {
    return { status: 'attention', value: t('systemCheck.failed') };
  }
  return query.data === undefined ? { status: 'pending' } : describeData(query.data);
};
