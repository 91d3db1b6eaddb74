import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Screen } from './Screen';
import { TextBox } from './TextField';
import { spacing } from '../tokens/metrics';

const MAX_TEXT_LENGTH = 100;

interface SearchScreenProps {
  title: string;
  /** The search box's label and placeholder. */
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  /** The content scrolls to the top when this or `text` changes. */
  contentKey?: string | number;
  autoFocus?: boolean;
  children: ReactNode;
}

/** A screen with a search box that stays above its scrolling content. */
export function SearchScreen(props: SearchScreenProps) {
  const { title, label, text, onChangeText, contentKey, autoFocus, children } = props;
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [text, contentKey]);

  return (
    <Screen title={title} isScrollable={false}>
      <View style={styles.searchBar}>
        <TextBox
          label={label}
          placeholder={label}
          icon="search"
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={onChangeText}
          trailing={
            text !== '' && (
              <IconButton
                icon="close"
                size="medium"
                label="Clear search"
                onPress={() => onChangeText('')}
              />
            )
          }
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
