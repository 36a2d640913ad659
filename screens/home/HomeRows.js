import { useTranslation } from 'react-i18next';

import Card from '../../components/cards/Card';
import FocusGroup from '../../components/focus/FocusGroup';
import SectionHeading from '../../components/layout/SectionHeading';
import CardRow from '../../components/lists/CardRow';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import AreaShortcuts from './AreaShortcuts';

/** `onFocusEntry` receives the `{ rowTitle, index }` of a card that gains focus. */
const HomeRows = ({ rows, onFocusEntry }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <>
      {rows.map(({ title, shape, entries, link }, rowIndex) => (
        <CardRow
          key={title}
          title={title}
          link={link}
          shape={shape}
          snapAlignment="start"
          itemCount={entries.length}
          style={styles.row}
          renderItem={(index) => (
            <Card
              shape={shape}
              isPreferred={rowIndex === 0 && index === 0}
              onFocus={() => onFocusEntry?.({ rowTitle: title, index })}
              {...entries[index].card}
            />
          )}
        />
      ))}
      <FocusGroup scrollSnapAlign="start" style={[styles.shortcuts, padding.horizontal]}>
        <SectionHeading title={t('home.explore')} />
        <AreaShortcuts />
      </FocusGroup>
    </>
  );
};

const useStyles = createStylesHook(({ metrics, isTv }) => ({
  row: { marginBottom: isTv ? 10 : 4 },
  shortcuts: { gap: metrics.focusInset },
}));

export default HomeRows;
