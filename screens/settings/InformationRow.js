import ListRow from '../../components/controls/ListRow';
import { createStylesHook } from '../../styles/createStylesHook';

/** A ListRow that is only read, with all of its detail. It takes focus so that the D-pad scrolls. */
const InformationRow = (rowProps) => {
  const styles = useStyles();
  return (
    <ListRow role="none" pressedScale={1} detailLineCount={0} style={styles.row} {...rowProps} />
  );
};

const useStyles = createStylesHook(() => ({ row: { paddingVertical: 10 } }));

export default InformationRow;
