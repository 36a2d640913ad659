import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import { joinDetails } from '../../../utils/joinDetails';
import InformationRow from '../InformationRow';
import { STATUS_MARKS } from './checkStatus';

const CheckRow = ({ title, status, value, advice, onPress, isPreferred }) => {
  const { t } = useTranslation();
  const { icon, color, labelKey } = STATUS_MARKS[status];
  const detail = ['attention', 'untested'].includes(status) ? advice : undefined;

  return (
    <InformationRow
      label={joinDetails(title, t(labelKey), value, detail)}
      title={title}
      value={value}
      detail={detail}
      detailColor={color}
      renderLeading={(isFocused) => <Icon name={icon} color={isFocused ? 'onFocus' : color} />}
      isPreferred={isPreferred}
      {...(onPress && { role: 'button', trailingIcon: 'chevron-forward', onPress })}
    />
  );
};

export default CheckRow;
