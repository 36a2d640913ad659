import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import InformationRow from '../InformationRow';
import { STATUS_MARKS } from './checkStatus';

const CheckRow = ({ title, status, value, advice, onPress, isPreferred }) => {
  const { t } = useTranslation();
  const { isLandscape } = useTheme();
  const { icon, color, labelKey } = STATUS_MARKS[status];
  const detail = ['attention', 'untested'].includes(status) ? advice : undefined;
  // In a narrow row, a value beside the advice would squeeze it into a few words a line.
  const texts =
    detail && value && !isLandscape ? { detail: `${value}\n${detail}` } : { value, detail };

  return (
    <InformationRow
      label={joinDetails(title, t(labelKey), value, detail)}
      title={title}
      {...texts}
      detailColor={color}
      renderLeading={(isFocused) => <Icon name={icon} color={isFocused ? 'onFocus' : color} />}
      isPreferred={isPreferred}
      {...(onPress && { role: 'button', trailingIcon: 'chevron-forward', onPress })}
    />
  );
};

export default CheckRow;
