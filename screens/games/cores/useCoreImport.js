import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';

/**
 * Imports the cores of `entry` through `client`, until the caller unmounts. `report` is null while
 * that runs, and then the result of `importCores`. Its unknown cores await a decision.
 */
export const useCoreImport = (entry, client) => {
  const { cores } = useServices().games;
  const [progress, setProgress] = useState(null);
  const [report, setReport] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    cores
      .importCores(entry, { client, signal: controller.signal, onProgress: setProgress })
      .then(setReport);
    return () => controller.abort();
  }, [cores, entry, client]);

  const updateResult = ({ fileName }, changes) =>
    setReport((current) => ({
      ...current,
      results: current.results.map((result) =>
        result.fileName === fileName ? { ...result, ...changes } : result,
      ),
    }));

  const trustCore = (result) => {
    updateResult(result, { status: 'installing' });
    cores.installCore(result.core).then(
      () => updateResult(result, { status: 'added' }),
      (error) => updateResult(result, { status: 'failed', error }),
    );
  };

  const declineCore = (result) => updateResult(result, { status: 'declined' });

  return { progress, report, trustCore, declineCore };
};
