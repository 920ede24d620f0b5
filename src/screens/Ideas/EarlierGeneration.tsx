import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { EarlierGenerationRow } from './EarlierGenerationRow';
import { IdeaCardList } from './IdeaCardList';
import { useIdeas } from './useIdeas';
import type { GenerationSummary } from '../../store/userState';
import { spacing } from '../../theme/metrics';

interface Props {
  generation: GenerationSummary;
  /** Called with this view's offset in its parent, once the expanded cards are laid out. */
  onExpand: (offsetY: number) => void;
}

export function EarlierGeneration({ generation, onExpand }: Props): ReactElement {
  const recipes = useIdeas(generation);
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandingRef = useRef(false);

  function handlePress(): void {
    isExpandingRef.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function handleLayout(event: LayoutChangeEvent): void {
    if (isExpandingRef.current) onExpand(event.nativeEvent.layout.y);
    isExpandingRef.current = false;
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <EarlierGenerationRow
        generation={generation}
        recipes={recipes}
        isExpanded={isExpanded}
        onPress={handlePress}
      />
      {isExpanded && <IdeaCardList recipes={recipes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
