import { useStore } from 'zustand';

import Banner from '../../../components/status/Banner';
import { createStylesHook } from '../../../styles/createStylesHook';

/** The session's latest message, for a sheet whose window would cover a toast. */
const SessionNotice = ({ session }) => {
  const styles = useStyles();
  const notice = useStore(session.store, (state) => state.notice);

  return (
    notice && (
      <Banner
        icon={notice.isWarning ? 'alert-circle' : 'information-circle'}
        text={notice.text}
        style={styles.notice}
      />
    )
  );
};

const useStyles = createStylesHook(() => ({ notice: { marginHorizontal: -12, marginBottom: 8 } }));

export default SessionNotice;
