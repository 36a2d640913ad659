import { useTranslation } from 'react-i18next';

import SummaryIcon from '../SummaryIcon';
import SummaryText from '../SummaryText';
import { STATUS_MARKS } from './checkStatus';

const summarizeChecks = (t, checks) => {
  const listChecks = (status) => checks.filter((check) => check.status === status);
  const failedChecks = listChecks('attention');
  const passCount = listChecks('pass').length;

  if (listChecks('pending').length > 0) {
    return {
      status: 'pending',
      title: t('systemCheck.checking'),
      message: t('systemCheck.checkingMessage'),
    };
  }
  if (failedChecks.length > 0) {
    return {
      status: 'attention',
      title: t('systemCheck.attentionCount', { count: failedChecks.length }),
      message: failedChecks.map(({ title }) => title).join(', '),
    };
  }
  return {
    status: 'pass',
    title: t('systemCheck.allPassed'),
    message:
      passCount === checks.length
        ? t('systemCheck.allTestedMessage')
        : t('systemCheck.allPassedMessage', { passCount, checkCount: checks.length }),
  };
};

const CheckSummary = ({ checks }) => {
  const { t } = useTranslation();
  const { status, title, message } = summarizeChecks(t, checks);
  const { icon, color } = STATUS_MARKS[status];
  return (
    <SummaryText
      picture={<SummaryIcon name={icon} color={color} />}
      title={title}
      message={message}
    />
  );
};

export default CheckSummary;
