import { Text } from 'react-native';

import ThemedText from '../../components/ThemedText';

const HEADING_STYLE = { fontFamily: 'Figtree700' };

/** A step from splitIntoSteps, with its heading in bold. Other props go to ThemedText. */
const StepText = ({ step, ...textProps }) => {
  const bodyIndex = step.lastIndexOf('\n') + 1;
  return (
    <ThemedText {...textProps}>
      {bodyIndex > 0 && <Text style={HEADING_STYLE}>{step.slice(0, bodyIndex)}</Text>}
      {step.slice(bodyIndex)}
    </ThemedText>
  );
};

export default StepText;
