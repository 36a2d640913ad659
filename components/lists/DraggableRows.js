import ReorderableList from 'react-native-reorderable-list';

import { usePagePadding } from '../../hooks/usePagePadding';
import DraggableRow from './DraggableRow';

const DraggableRows = ({ items, getKey, getRowProps, onMove, onOpenMenu }) => (
  <ReorderableList
    data={items}
    keyExtractor={getKey}
    contentContainerStyle={{ paddingBottom: usePagePadding().bottom }}
    renderItem={({ item, index }) => (
      <DraggableRow rowProps={getRowProps(item, index)} onOpenMenu={() => onOpenMenu(index)} />
    )}
    onReorder={({ from, to }) => onMove(from, to)}
  />
);

export default DraggableRows;
