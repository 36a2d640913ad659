import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Dialog from '../../../components/overlay/Dialog';
import ProgressBar from '../../../components/status/ProgressBar';
import { useAdapters } from '../../../context/AdaptersContext';
import { useGamePage } from '../../../hooks/useGamePage';
import ImportReport from './ImportReport';
import { useCoreImport } from './useCoreImport';

/** One import, from its progress to its report. A hidden game page extracts the archives. */
const CoreImport = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const { GameView } = useAdapters();
  const { client, viewProps } = useGamePage();
  const { progress, report, trustCore, declineCore } = useCoreImport(entry, client);

  if (!report || report.results.some(({ status }) => status === 'installing')) {
    return (
      <>
        {!report && (
          <View aria-hidden style={styles.hiddenPage}>
            <GameView {...viewProps} style={StyleSheet.absoluteFill} />
          </View>
        )}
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

const styles = StyleSheet.create({
  hiddenPage: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

export default CoreImport;
