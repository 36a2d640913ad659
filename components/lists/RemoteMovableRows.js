import { useTranslation } from 'react-i18next';

import { useBackKey } from '../../hooks/useBackKey';
import { moveElement } from '../../utils/moveElement';
import ListRow from '../controls/ListRow';
import VirtualGrid from './VirtualGrid';

const ALL_DIRECTIONS = ['up', 'down', 'left', 'right'];

/** During a `move`, the item follows focus up and down. OK drops it and Back cancels. */
const RemoteMovableRows = ({ items, getRowProps, move, onChangeMove, onMove, onOpenMenu }) => {
  const { t } = useTranslation();
  const shownItems = move ? moveElement(items, move.fromIndex, move.toIndex) : items;

  useBackKey(() => onChangeMove(null), Boolean(move));

  const dropItem = () => {
    onChangeMove(null);
    onMove(move.fromIndex, move.toIndex);
  };

  const getMoveProps = (index) => ({
    onFocus: () => onChangeMove({ ...move, toIndex: index }),
    onPress: dropItem,
    ...(index === move.toIndex && { value: t('reorder.moveHint'), trailingIcon: 'swap-vertical' }),
  });

  return (
    <VirtualGrid
      itemCount={shownItems.length}
      trappedDirections={move ? ALL_DIRECTIONS : undefined}
      renderItem={(index) => (
        <ListRow
          isPreferred={index === 0}
          {...getRowProps(shownItems[index], index)}
          {...(move ? getMoveProps(index) : { onLongPress: () => onOpenMenu(index) })}
        />
      )}
    />
  );
};

export default RemoteMovableRows;
