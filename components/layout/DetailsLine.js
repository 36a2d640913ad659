import { DETAIL_SEPARATOR } from '../../utils/joinDetails';
import ThemedText from '../ThemedText';

/** A line of metadata that can end in a coral `highlight`, such as "Ends at 21:31". */
const DetailsLine = ({ text, highlight }) => (
  <ThemedText variant="metadata" color="secondaryText" numberOfLines={2}>
    {text}
    {Boolean(text && highlight) && DETAIL_SEPARATOR}
    {Boolean(highlight) && (
      <ThemedText variant="metadata" color="accentText">
        {highlight}
      </ThemedText>
    )}
  </ThemedText>
);

export default DetailsLine;
