import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '../../../components/controls/ListRow';
import Icon from '../../../components/Icon';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/joinDetails';

const STATUS_KEYS = {
  disconnected: 'controllers.status.disconnected',
  remembered: 'controllers.status.remembered',
  empty: 'controllers.status.empty',
};

const PortRow = ({ port, deviceName, status, ...rowProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = status === 'connected';

  return (
    <ListRow
      title={t('controllers.port', { port })}
      detail={joinDetails(deviceName, !isConnected && t(STATUS_KEYS[status]))}
      value={t('controllers.reassign')}
      leading={
        <View style={[styles.badge, isConnected && styles.connectedBadge]}>
          <Icon
            name={isConnected ? 'game-controller' : 'game-controller-outline'}
            size={22}
            color={isConnected ? 'onAccent' : 'onSelected'}
          />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  badge: { padding: 9, borderRadius: RADII.pill, backgroundColor: colors.selected },
  connectedBadge: { backgroundColor: colors.accent },
}));

export default PortRow;
