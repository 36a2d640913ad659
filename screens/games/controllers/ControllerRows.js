import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import SectionHeading from '../../../components/layout/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import PortRow from './PortRow';

/** Ports 1-4, then each connected gamepad's buttons. `controllers` comes from useControllers. */
const ControllerRows = ({ controllers }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ports, capture, reassignPort, setRemappedGamepad } = controllers;
  const gamepads = ports.filter(({ status }) => status === 'connected');

  return (
    <>
      {ports.map(({ port, deviceName, status }) => (
        <PortRow
          key={port}
          port={port}
          deviceName={deviceName}
          status={status}
          isPreferred={port === capture?.port}
          onPress={() => reassignPort(port)}
        />
      ))}
      <SectionHeading title={t('controllers.buttons')} style={styles.heading} />
      {gamepads.map((gamepad) => (
        <ListRow
          key={gamepad.port}
          icon="options-outline"
          title={t('controllers.changeButtons', { port: gamepad.port })}
          detail={gamepad.deviceName}
          trailingIcon="chevron-forward"
          onPress={() => setRemappedGamepad(gamepad)}
        />
      ))}
      {gamepads.length === 0 && (
        <ThemedText color="secondaryText">{t('controllers.noGamepads')}</ThemedText>
      )}
    </>
  );
};

const useStyles = createStylesHook(() => ({ heading: { marginTop: 16, marginBottom: 4 } }));

export default ControllerRows;
