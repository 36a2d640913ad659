import ListRow from '../../components/controls/ListRow';

/** A ListRow that is only read, with all of its detail. It takes focus so that the D-pad scrolls. */
const InformationRow = (rowProps) => (
  <ListRow role="none" pressedScale={1} detailLineCount={0} {...rowProps} />
);

export default InformationRow;
