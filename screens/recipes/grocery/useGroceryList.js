import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../hooks/useToast';
import { useGroceryEditor, useGroceryItems, useShareText } from '../../../queries/groceryQueries';
import {
  combineAcrossSources,
  formatSections,
  groupBySource,
} from '../../../utils/recipes/groceryList';

/** The rows and actions of Grocery List. A row is `{ title }` or `{ entry }`. */
export const useGroceryList = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const { showToast } = useToast();
  const itemsQuery = useGroceryItems();
  const editor = useGroceryEditor();
  const shareText = useShareText();
  const [isCombined, setIsCombined] = useState(false);
  // Null, { kind: 'form', entry } or { kind: 'qr' }.
  const [overlay, setOverlay] = useState(null);
  const items = itemsQuery.data;

  const sections = useMemo(
    () => (isCombined ? combineAcrossSources : groupBySource)(items ?? [], t('grocery.manual')),
    [items, isCombined, t],
  );
  const entries = sections.flatMap((section) => section.entries);
  const remainingCount = entries.filter(({ isChecked }) => !isChecked).length;
  const checkedCount = entries.length - remainingCount;
  const plainText = formatSections(sections);
  const announce = (text) => ({ onSuccess: () => showToast(text) });

  return {
    itemsQuery,
    rows: sections.flatMap((section) => [
      ...(section.title ? [{ title: section.title }] : []),
      ...section.entries.map((entry) => ({ entry })),
    ]),
    subtitle: entries.length > 0 && t('grocery.remaining', { count: remainingCount }),
    plainText,
    isCombined,
    setIsCombined,
    overlay,
    closeOverlay: () => setOverlay(null),
    toggleEntry: ({ ids, isChecked }) =>
      editor.updateItems({ ids, changes: { isChecked: !isChecked } }),
    editEntry: (entry) => setOverlay({ kind: 'form', entry }),
    deleteEntry: ({ ids, name }) =>
      editor.deleteItems(ids, announce(t('grocery.deleted', { name }))),
    saveEntry: (fields, options) =>
      overlay.entry
        ? editor.updateItems({ ids: overlay.entry.ids, changes: fields }, options)
        : editor.addItems({ entries: [fields] }, options),
    addButton: {
      icon: 'add',
      label: t('grocery.add'),
      onPress: () => setOverlay({ kind: 'form', entry: null }),
    },
    clearButton: {
      icon: 'checkmark-done',
      label: t('grocery.clearChecked'),
      isDisabled: checkedCount === 0,
      onPress: () =>
        editor.clearChecked(null, announce(t('grocery.cleared', { count: checkedCount }))),
    },
    undoButton: {
      icon: 'arrow-undo-outline',
      label: t('grocery.undo'),
      isDisabled: !editor.canUndo,
      onPress: () => editor.undo(null, announce(t('grocery.undone'))),
    },
    shareButton: {
      icon: isTv ? 'qr-code-outline' : 'share-social-outline',
      label: isTv ? t('grocery.sendToPhone') : t('grocery.share'),
      isDisabled: remainingCount === 0,
      onPress: () => (isTv ? setOverlay({ kind: 'qr' }) : shareText(plainText)),
    },
  };
};
