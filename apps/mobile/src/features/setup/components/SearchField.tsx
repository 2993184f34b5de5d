import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { useTheme } from '../../../theme/ThemeProvider';
import { fontFamily, radius, size, spacing } from '../../../theme/tokens';
import { MAX_QUERY_LENGTH } from '../model/searchResults';

interface SearchFieldProps {
  text: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
}

const ICON_SIZE = 20;

export function SearchField({ text, isSearching, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isNight, cardShadow } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('setup.search.label')}
        placeholder={t('setup.search.label')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={isNight ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.chart}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor, boxShadow: cardShadow },
        ]}
      />
      <View aria-hidden style={styles.icon}>
        {isSearching ? (
          <ActivityIndicator size={ICON_SIZE} />
        ) : (
          <Icon icon={Search} color="primary" size={ICON_SIZE} />
        )}
      </View>
      {!!text && (
        <IconButton
          icon={X}
          label={t('setup.search.clear')}
          style={styles.clear}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: size.button,
    paddingHorizontal: size.touchTarget + spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.button,
    fontFamily: fontFamily.medium,
    fontSize: 17,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: spacing.xs },
});
