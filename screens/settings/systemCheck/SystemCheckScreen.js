import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import Dialog from '../../../components/overlay/Dialog';
import { useRemoteKeys } from '../../../hooks/useRemoteKeys';
import SettingsSection from '../SettingsSection';
import SummaryPage from '../SummaryPage';
import CapabilityProbe from './CapabilityProbe';
import CheckRow from './CheckRow';
import CheckSummary from './CheckSummary';
import { describeGameChecks, describeGamepadCheck } from './describeGameChecks';
import GamepadTest from './GamepadTest';
import RemoteKeyCaps from './RemoteKeyCaps';
import { describeRemoteCheck } from './remoteKeys';
import { useDeviceChecks } from './useDeviceChecks';
import { useFileChecks } from './useFileChecks';

/** A game page is mounted only while it is in use, so that it never holds focus or memory. */
const SystemCheckScreen = () => {
  const { t } = useTranslation();
  const [probe, setProbe] = useState(null);
  const [seenKeys, setSeenKeys] = useState([]);
  const [gamepadNames, setGamepadNames] = useState(null);
  const [isTestingGamepads, setIsTestingGamepads] = useState(false);
  const [dialogProps, setDialogProps] = useState(null);

  useRemoteKeys(
    ({ key }) => setSeenKeys((keys) => (keys.includes(key) ? keys : [...keys, key])),
    !isTestingGamepads,
  );

  const finishGamepadTest = (names) => {
    setGamepadNames(names);
    setIsTestingGamepads(false);
  };

  const remoteCheck = describeRemoteCheck(t, seenKeys);
  const gamepadCheck = describeGamepadCheck(t, {
    probe,
    gamepadNames,
    startTest: () => setIsTestingGamepads(true),
  });
  const sections = [
    { title: t('systemCheck.filesSection'), checks: useFileChecks(setDialogProps) },
    { title: t('areas.games'), checks: describeGameChecks(t, probe) },
    { title: t('settings.deviceSection'), checks: useDeviceChecks() },
  ];
  const allChecks = [remoteCheck, gamepadCheck, ...sections.flatMap(({ checks }) => checks)];

  return (
    <>
      {!probe && <CapabilityProbe onResult={setProbe} />}
      <Screen title={t('systemCheck.title')}>
        <SummaryPage summary={<CheckSummary checks={allChecks} />}>
          <SettingsSection isStacked title={t('systemCheck.controlsSection')}>
            <CheckRow isPreferred {...remoteCheck} />
            <RemoteKeyCaps seenKeys={seenKeys} />
            <CheckRow {...gamepadCheck} />
          </SettingsSection>
          {sections.map(({ title, checks }) => (
            <SettingsSection key={title} isStacked title={title}>
              {checks.map((check) => (
                <CheckRow key={check.title} {...check} />
              ))}
            </SettingsSection>
          ))}
        </SummaryPage>
      </Screen>
      {dialogProps && <Dialog {...dialogProps} onClose={() => setDialogProps(null)} />}
      {isTestingGamepads && <GamepadTest onFinish={finishGamepadTest} />}
    </>
  );
};

export default SystemCheckScreen;
