import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/metrics';

interface Props {
  query: string;
  /** Null ends the search. */
  onChangeQuery: (query: string | null) => void;
}

export function KitchenSearchBar({ query, onChangeQuery }: Props): ReactElement {
  const { t } = useTranslation();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onChangeQuery(null);
        return true;
      });
      return () => subscription.remove();
    }, [onChangeQuery]),
  );

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('kitchen.search.label')}
          query={query}
          onChangeQuery={onChangeQuery}
        />
      </View>
      <TextButton label={t('common.done')} onPress={() => onChangeQuery(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  field: { flex: 1 },
});
