import { LIMITS } from '@nearlend/rules/limits';
import { TextBox } from '../../../components/form/TextBox';
import {
  SEARCH_PILL,
  SEARCH_PROMPT,
} from '../../../components/items/search-pill';
import { IconButton } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Spinner } from '../../../components/ui/Spinner';
import { useStyles } from '../SearchScreen.styles';

export function SearchBox({ text, busy, onChange, onSubmit }) {
  const styles = useStyles();
  return (
    <TextBox
      role="searchbox"
      aria-label="Search"
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={LIMITS.searchText}
      placeholder={SEARCH_PROMPT}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      prefix={
        busy ? (
          <Spinner size={20} />
        ) : (
          <Icon name="search" tone="onSurfaceVariant" />
        )
      }
      suffix={
        text !== '' && (
          <IconButton
            name="Clear the search"
            icon="close-circle"
            onPress={() => onChange('')}
          />
        )
      }
      gap={SEARCH_PILL.gap}
      style={styles.pill}
      outlineStyle={styles.pillOutline}
      contentStyle={styles.pillInput}
    />
  );
}
