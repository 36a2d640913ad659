import { useState } from 'react';

import QueryView from '../../../components/status/QueryView';
import { useControllerBindings } from '../../../queries/controllerQueries';
import ControllerSettings from './ControllerSettings';

const ControllersScreen = () => {
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <QueryView query={useControllerBindings()}>
      {(bindings) => (
        <ControllerSettings
          key={attemptCount}
          portHints={bindings}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
    </QueryView>
  );
};

export default ControllersScreen;
