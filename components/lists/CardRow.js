import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import FocusGroup from '../focus/FocusGroup';
import SectionHeading from '../layout/SectionHeading';
import { useIndexList } from './useIndexList';

/**
 * A full-width scrolling row of `shape` cards under an optional `title`. A phone shows `link` (see
 * SectionHeading) beside the title. `snapAlignment` is where the focused row rests in a TV page.
 */
const CardRow = ({
  ref,
  title,
  link,
  shape,
  itemCount,
  renderItem,
  initialIndex = 0,
  snapAlignment = 'center',
  style,
}) => {
  const { isTv, metrics, toDp } = useTheme();
  const padding = usePagePadding();
  const gap = toDp(metrics.gap);
  const cardWidth = toDp(metrics.rowCardWidths[shape]);
  const cellStyle = {
    width: cardWidth + gap,
    paddingRight: gap,
    paddingVertical: toDp(metrics.focusInset),
  };
  const listProps = useIndexList({
    ref,
    itemCount,
    renderCell: (index) => <View style={cellStyle}>{renderItem(index)}</View>,
  });

  // FlashList's own initialScrollIndex would put the card against the edge of the screen.
  const scrollToInitialIndex = () =>
    listProps.ref.current?.scrollToOffset({
      offset: initialIndex * cellStyle.width,
      animated: false,
    });

  return (
    <FocusGroup scrollSnapAlign={snapAlignment} trappedDirections={['right']} style={style}>
      {title && (
        <SectionHeading title={title} link={isTv ? null : link} style={padding.horizontal} />
      )}
      <FlashList
        {...listProps}
        horizontal
        drawDistance={2 * cardWidth}
        onLoad={scrollToInitialIndex}
        contentContainerStyle={{ paddingLeft: padding.left, paddingRight: padding.right - gap }}
      />
    </FocusGroup>
  );
};

export default CardRow;
