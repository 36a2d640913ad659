import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import Sheet from '../../../components/overlay/Sheet';
import { SYSTEM_BUTTON_LABELS } from '../../../services/games/page/controls';
import { getBindings } from '../../../services/games/session/buttonMappings';
import { CONTROL_NAME_KEYS } from './controlNameKeys';

const formatBinding = (t, { type, index, direction }) =>
  type === 'button'
    ? t('controllers.button', { number: index + 1 })
    : t('controllers.axis', { number: index + 1, sign: direction > 0 ? '+' : '−' });

/** The buttons of `controllers.remappedGamepad`. With a `system`, each also has its name there. */
const ButtonMappingSheet = ({ controllers, system }) => {
  const { t } = useTranslation();
  const { remappedGamepad, mappings, capture } = controllers;
  const mapping = mappings[remappedGamepad.deviceId] ?? {};
  const bindings = getBindings(mapping);
  const systemLabels = SYSTEM_BUTTON_LABELS[system] ?? {};

  return (
    <Sheet title={remappedGamepad.deviceName} onClose={() => controllers.setRemappedGamepad(null)}>
      {Object.entries(CONTROL_NAME_KEYS).map(([control, nameKey]) => (
        <ListRow
          key={control}
          title={t(nameKey)}
          detail={
            systemLabels[control] && t('controllers.inThisGame', { label: systemLabels[control] })
          }
          value={formatBinding(t, bindings[control])}
          isPreferred={control === capture?.control}
          onPress={() => controllers.remapControl(control)}
        />
      ))}
      <ListRow
        icon="refresh"
        title={t('controllers.reset')}
        isDisabled={Object.keys(mapping).length === 0}
        onPress={controllers.resetMapping}
      />
    </Sheet>
  );
};

export default ButtonMappingSheet;
