import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/cards/Card';
import FocusGroup from '../../components/focus/FocusGroup';
import SectionHeading from '../../components/layout/SectionHeading';
import CardRow from '../../components/lists/CardRow';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import AddMediaBanner from './AddMediaBanner';
import AreaShortcuts from './AreaShortcuts';
import FirstScanBanners from './FirstScanBanners';
import TimeFitBanner from './TimeFitBanner';

/** `onFocusEntry` receives the `{ rowTitle, index }` of a card that gains focus. */
const HomeRows = ({ rows, onFocusEntry }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();
  const bannerStyle = [styles.banner, padding.horizontal];

  return (
    <>
      {rows.map(({ title, shape, entries, link }, rowIndex) => (
        <Fragment key={title}>
          {entries.length > 0 && (
            <CardRow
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
          )}
          {rowIndex === 0 && (
            <>
              <FirstScanBanners style={bannerStyle} />
              <TimeFitBanner style={bannerStyle} />
            </>
          )}
        </Fragment>
      ))}
      <AddMediaBanner style={bannerStyle} />
      <FocusGroup scrollSnapAlign="start" style={[styles.shortcuts, padding.horizontal]}>
        <SectionHeading title={t('home.explore')} />
        <AreaShortcuts />
      </FocusGroup>
    </>
  );
};

const useStyles = createStylesHook(({ metrics, isTv }) => ({
  row: { marginBottom: isTv ? 10 : 4 },
  banner: { paddingTop: isTv ? 0 : 6, paddingBottom: isTv ? 18 : 12 },
  shortcuts: { gap: metrics.focusInset },
}));

export default HomeRows;
