import { useTranslation } from 'react-i18next';

import HiddenGamePage from '../../../components/games/HiddenGamePage';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Dialog from '../../../components/overlay/Dialog';
import ProgressBar from '../../../components/status/ProgressBar';
import { useGamePage } from '../../../hooks/useGamePage';
import ImportReport from './ImportReport';
import { useCoreImport } from './useCoreImport';

/** One import, from its progress to its report. A hidden game page extracts the archives. */
const CoreImport = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const page = useGamePage();
  const { progress, report, trustCore, declineCore } = useCoreImport(entry, page.client);

  if (!report || report.results.some(({ status }) => status === 'installing')) {
    return (
      <>
        {!report && <HiddenGamePage page={page} />}
        <Dialog
          title={t('cores.importing')}
          message={
            progress ? t('cores.checking', { fileName: progress.fileName }) : t('cores.searching')
          }
          actions={[{ label: t('common.cancel') }]}
          onClose={onClose}
        >
          <ProgressBar progress={progress?.fraction ?? 0} />
        </Dialog>
      </>
    );
  }

  const unknownResult = report.results.find(({ status }) => status === 'unknown');
  return unknownResult ? (
    <ConfirmDialog
      key={unknownResult.fileName}
      title={t('cores.unknownTitle')}
      message={t('cores.unknownMessage', { fileName: unknownResult.fileName })}
      confirmLabel={t('cores.trust')}
      onConfirm={() => trustCore(unknownResult)}
      onClose={() => declineCore(unknownResult)}
    />
  ) : (
    <ImportReport entryName={entry.name} report={report} onClose={onClose} />
  );
};

export default CoreImport;
