import { LIMITS } from '@nearlend/rules/limits';
import { TextInput, View } from 'react-native';
import { useFieldBox } from '../../../components/form/field-box';
import {
  SEARCH_PROMPT,
  useSearchPill,
} from '../../../components/items/search-pill';
import { IconButton } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Spinner } from '../../../components/ui/Spinner';
import { useColors } from '../../../theme';
import { useStyles } from '../SearchScreen.styles';

export function SearchBox({ text, busy, onChange, onSubmit }) {
  return (
    <View style={[useSearchPill().pill, useStyles().pill]}>
      {busy ? (
        <Spinner size={20} />
      ) : (
        <Icon name="search" tone="onSurfaceVariant" />
      )}
      <TextInput
        role="searchbox"
        aria-label="Search"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={LIMITS.searchText}
        placeholder={SEARCH_PROMPT}
        placeholderTextColor={useColors().onSurfaceVariant}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={useFieldBox().input}
      />
      {text !== '' && (
        <IconButton
          name="Clear the search"
          icon="close-circle"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
