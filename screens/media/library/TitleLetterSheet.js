import LetterSheet from '../../../components/lists/LetterSheet';
import { useTitleInitials } from '../../../queries/titleQueries';

const TitleLetterSheet = ({ libraryQuery, ...sheetProps }) => (
  <LetterSheet initials={useTitleInitials(libraryQuery).data} {...sheetProps} />
);

export default TitleLetterSheet;
