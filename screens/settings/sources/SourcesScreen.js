import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import PageScrollView from '../../../components/layout/PageScrollView';
import Screen from '../../../components/layout/Screen';
import LocationPicker from '../../../components/locationPicker/LocationPicker';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import QueryView from '../../../components/status/QueryView';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { AREAS } from '../../../navigation/areas';
import { useSourceActions, useSources } from '../../../queries/sourceQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import AccessDialog from './AccessDialog';
import SourceCard from './SourceCard';
import { useScanEndHandler } from './useScanEndHandler';

const SOURCE_AREAS = AREAS.filter((area) => area.sourceKind);

/** Route parameters: the source `kind` to show, and `isAdding` to open the picker at once. */
const SourcesScreen = ({ route }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [kind, setKind] = useState(route.params?.kind ?? 'video');
  const [isAdding, setIsAdding] = useState(route.params?.isAdding ?? false);
  const [sourceToRemove, setSourceToRemove] = useState(null);
  const [refusedKind, setRefusedKind] = useState(null);
  const sourcesQuery = useSources(kind);
  const { addSource, rescanSource, removeSource, cancelScan } = useSourceActions(
    useScanEndHandler(setRefusedKind),
  );
  useDriveMonitor();

  const addAction = {
    label: t(`sources.${kind}.add`),
    icon: 'add',
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen title={t('sources.title')}>
      <ChipRow>
        {SOURCE_AREAS.map(({ sourceKind, titleKey }) => (
          <Chip
            key={sourceKind}
            label={t(titleKey)}
            isSelected={sourceKind === kind}
            onPress={() => setKind(sourceKind)}
          />
        ))}
      </ChipRow>
      <QueryView
        query={sourcesQuery}
        emptyStatus={{
          illustration: 'directory',
          title: t(`sources.${kind}.emptyTitle`),
          message: t(`sources.${kind}.emptyMessage`),
          actions: [addAction],
        }}
      >
        {(sources) => (
          <PageScrollView contentStyle={styles.content}>
            {sources.map((source) => (
              <SourceCard
                key={source.id}
                source={source}
                onRescan={() => rescanSource(source)}
                onCancelScan={() => cancelScan(source)}
                onRemove={() => setSourceToRemove(source)}
              />
            ))}
            <FocusGroup style={styles.footer}>
              <PillButton variant="primary" isPreferred {...addAction} />
            </FocusGroup>
          </PageScrollView>
        )}
      </QueryView>
      {isAdding && (
        <LocationPicker
          title={addAction.label}
          accessKind={kind}
          onPick={({ location, name }) => addSource({ kind, location, label: name })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {sourceToRemove && (
        <ConfirmDialog
          title={t('sources.removeTitle', { label: sourceToRemove.label })}
          message={t('sources.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeSource(sourceToRemove)}
          onClose={() => setSourceToRemove(null)}
        />
      )}
      {refusedKind && <AccessDialog kind={refusedKind} onClose={() => setRefusedKind(null)} />}
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  content: { gap: 12, paddingTop: isTv ? 20 : 8 },
  footer: { alignItems: isTv ? 'flex-start' : 'stretch', paddingTop: 4 },
}));

export default SourcesScreen;
