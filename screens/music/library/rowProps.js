import i18next from 'i18next';

import { joinDetails } from '../../../utils/joinDetails';

/** The ListRow props of a row whose page is loading. It can hold focus meanwhile. */
export const getLoadingRowProps = () => ({ title: ' ', label: i18next.t('common.loading') });

/** The ListRow props that show `details`, with a warning when the drive is missing. */
export const getDetailProps = (isReachable, ...details) => ({
  detail: joinDetails(...details, !isReachable && i18next.t('common.driveNotFound')),
  detailColor: isReachable ? 'secondaryText' : 'warningText',
});
