import { useState } from 'react';
import tw from 'twrnc';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A text this long fills more than the collapsed lines at any width.
const MIN_COLLAPSIBLE_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 4;

/** A synopsis or biography. A long one shows its first lines until it is tapped. */
export function ExpandableText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length < MIN_COLLAPSIBLE_LENGTH) {
    return (
      <Text color="secondary" style={tw`px-4 pt-3`}>
        {text}
      </Text>
    );
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={tw`gap-1 px-4 pt-3`}
    >
      <Text
        color="secondary"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </Text>
      <Text variant="label">{isExpanded ? 'Show less' : 'Read more'}</Text>
    </Touchable>
  );
}
