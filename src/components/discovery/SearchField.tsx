import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { JSX, Ref } from 'react';
import type { TextInput } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Icon, IconButton, Text, TextField, Touchable } from '../common';

const PLACEHOLDER = 'Search cards, tickets and more';
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export const SearchField = (props: SearchFieldProps): JSX.Element => {
  const styles = useStyles();
  return (
    <TextField
      label="Search listings"
      isLabelHidden
      icon={Search}
      placeholder={PLACEHOLDER}
      maxLength={MAX_SEARCH_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      // Autocorrect would replace the names of players and card sets.
      autoCorrect={false}
      frameStyle={styles.frame}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            size={24}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};

/** Looks like the field, for a screen that leads to the search. */
export const SearchButton = ({ onPress }: { onPress: () => void }): JSX.Element => {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.frame, styles.button]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <Text variant="input" color="textSecondary" numberOfLines={1}>
        {PLACEHOLDER}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  frame: {
    paddingRight: 10,
    borderWidth: 0,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
}));
