import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import Screen from '../../../components/layout/Screen';
import SectionHeading from '../../../components/layout/SectionHeading';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';
import GroceryItemSheet from './GroceryItemSheet';
import GroceryQrSheet from './GroceryQrSheet';
import GroceryRow from './GroceryRow';
import { useGroceryList } from './useGroceryList';

const GroceryListScreen = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const list = useGroceryList();
  const { rows, overlay } = list;

  const renderRow = (index) => {
    const { title, entry } = rows[index];
    return entry ? (
      <GroceryRow
        entry={entry}
        isPreferred={index === rows.findIndex((row) => row.entry)}
        onToggle={list.toggleEntry}
        onEdit={list.editEntry}
        onDelete={list.deleteEntry}
      />
    ) : (
      <SectionHeading title={title} style={index > 0 ? styles.heading : styles.firstHeading} />
    );
  };

  const viewChips = [false, true].map((isCombined) => (
    <Chip
      key={String(isCombined)}
      label={isCombined ? t('grocery.combined') : t('grocery.byRecipe')}
      isSelected={isCombined === list.isCombined}
      onPress={() => list.setIsCombined(isCombined)}
    />
  ));

  return (
    <Screen
      title={t('grocery.title')}
      subtitle={list.subtitle}
      actions={!isTv && <IconButton {...list.shareButton} />}
      footer={
        !isTv && (
          <>
            <PillButton style={styles.footerButton} {...list.clearButton} icon={null} />
            <PillButton variant="primary" style={styles.footerButton} {...list.addButton} />
          </>
        )
      }
    >
      {!isTv && (
        <ChipRow>
          {viewChips}
          <View style={styles.spacer} />
          <IconButton style={styles.undoButton} {...list.undoButton} />
        </ChipRow>
      )}
      <View style={styles.columns}>
        {isTv && (
          // One press of Left reaches these from anywhere in a long list.
          <FocusGroup
            trappedDirections={['down']}
            style={[styles.sidebar, { marginLeft: padding.left }]}
          >
            <PillButton variant="primary" {...list.addButton} />
            <PillButton {...list.clearButton} />
            <PillButton {...list.undoButton} />
            <PillButton {...list.shareButton} />
            <View style={styles.viewChips}>{viewChips}</View>
          </FocusGroup>
        )}
        <QueryView
          query={list.itemsQuery}
          emptyStatus={{
            illustration: 'grocery',
            title: t('grocery.emptyTitle'),
            message: t('grocery.emptyMessage'),
          }}
        >
          {() => (
            <VirtualGrid
              key={String(list.isCombined)}
              itemCount={rows.length}
              renderItem={renderRow}
            />
          )}
        </QueryView>
      </View>
      {overlay?.kind === 'form' && (
        <GroceryItemSheet
          entry={overlay.entry}
          onSave={list.saveEntry}
          onClose={list.closeOverlay}
        />
      )}
      {overlay?.kind === 'qr' && (
        <GroceryQrSheet text={list.plainText} onClose={list.closeOverlay} />
      )}
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  columns: { flex: 1, flexDirection: isTv ? 'row' : 'column' },
  sidebar: { width: 220, gap: 10, paddingTop: 8 },
  viewChips: { gap: 8, marginTop: 18 },
  firstHeading: { marginBottom: isTv ? 6 : -6 },
  heading: { marginTop: isTv ? 16 : 8, marginBottom: isTv ? 6 : -6 },
  spacer: { flexGrow: 1, marginLeft: -10 },
  // Aligns the icon, not its touch target, with the page.
  undoButton: { marginRight: -12 },
  footerButton: { flexGrow: 1, flexShrink: 1 },
}));

export default GroceryListScreen;
