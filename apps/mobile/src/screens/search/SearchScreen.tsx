import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Incomplete } from './Incomplete';
import { RecentItems } from './RecentItems';
import { SearchResults } from './SearchResults';
import { FilterChips } from '../../components/FilterChips';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { TextField } from '../../components/TextField';
import { useIsShort } from '../../hooks/useIsShort';
import { useTabInSight } from '../../hooks/useTabInSight';
import type { TabScreenProps } from '../../navigation/routes';
import { useSearchStore } from '../../stores/searchStore';
import { space } from '../../theme/metrics';

export function SearchScreen({ navigation }: TabScreenProps<'Search'>): ReactElement {
  const { text, filter, answer, setText, setFilter, setVisible } = useSearchStore();
  const field = useRef<TextInput>(null);
  const short = useIsShort();
  const inSight = useTabInSight('Search');

  useEffect(() => {
    setVisible(inSight);
    return () => setVisible(false);
  }, [inSight, setVisible]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) field.current?.focus();
      }),
    [navigation],
  );

  const clear = (): void => {
    setText('');
    field.current?.focus();
  };

  return (
    <Screen>
      {!short && <TabTitle>Search</TabTitle>}
      <View style={short && styles.oneLine}>
        <TextField
          ref={field}
          label="Search files"
          placeholder="Names and contents"
          icon="search"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text ? <IconButton icon="close" label="Clear" size={18} onPress={clear} /> : null
          }
          style={short ? styles.fieldBeside : styles.field}
        />
        <View style={short && styles.chipsBeside}>
          <FilterChips value={filter} onChange={setFilter} />
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {answer ? <SearchResults answer={answer} /> : <RecentItems filter={filter} />}
        {answer && <Incomplete answer={answer} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.md, marginTop: space.sm, marginBottom: space.xs },
  results: { flex: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  fieldBeside: { flexGrow: 1, width: 200, marginLeft: space.md },
  chipsBeside: { flexShrink: 1 },
});
