import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext';
import { moveElement } from '../../utils/moveElement';
import OptionSheet from '../overlay/OptionSheet';
import DraggableRows from './DraggableRows';
import RemoteMovableRows from './RemoteMovableRows';

/**
 * A list that the user orders: by dragging on a phone, and on a TV from the menu that a long press
 * opens. `getRowProps(item, index)` returns ListRow props. `onMove(item, toIndex)` and
 * `onRemove(item)` store the change.
 */
const ReorderableRows = ({ items: storedItems, getKey, getRowProps, onMove, onRemove }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const [menuIndex, setMenuIndex] = useState(null);
  const [remoteMove, setRemoteMove] = useState(null);
  // A dropped row stays where it is until the stored order arrives.
  const [pendingOrder, setPendingOrder] = useState(null);
  const items = pendingOrder?.storedItems === storedItems ? pendingOrder.items : storedItems;

  const moveItem = (fromIndex, toIndex) => {
    setPendingOrder({ storedItems, items: moveElement(items, fromIndex, toIndex) });
    onMove(items[fromIndex], toIndex);
  };

  const rowsProps = { items, getRowProps, onMove: moveItem, onOpenMenu: setMenuIndex };

  return (
    <>
      {isTv ? (
        <RemoteMovableRows {...rowsProps} move={remoteMove} onChangeMove={setRemoteMove} />
      ) : (
        <DraggableRows {...rowsProps} getKey={getKey} />
      )}
      {items[menuIndex] && (
        <OptionSheet
          title={getRowProps(items[menuIndex], menuIndex).title}
          options={[
            isTv &&
              items.length > 1 && {
                title: t('reorder.move'),
                icon: 'swap-vertical',
                onPress: () => setRemoteMove({ fromIndex: menuIndex, toIndex: menuIndex }),
              },
            menuIndex > 0 && {
              title: t('reorder.moveToTop'),
              icon: 'arrow-up',
              onPress: () => moveItem(menuIndex, 0),
            },
            {
              title: t('common.remove'),
              icon: 'trash-outline',
              onPress: () => onRemove(items[menuIndex]),
            },
          ]}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
};

export default ReorderableRows;
