import { useState } from 'react';

import QueryView from '../../../components/status/QueryView';
import { useControllerSettings } from '../../../queries/controllerQueries';
import ControllerSettings from './ControllerSettings';

const ControllersScreen = () => {
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <QueryView query={useControllerSettings()}>
      {(settings) => (
        <ControllerSettings
          key={attemptCount}
          settings={settings}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
    </QueryView>
  );
};

export default ControllersScreen;
