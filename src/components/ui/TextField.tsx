import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View, type TextInputProps } from 'react-native';
import { fontFamilies, radii, spacing } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  isBusy?: boolean;
  isInvalid?: boolean;
}

export function TextField({ icon, isBusy, isInvalid, onFocus, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {isBusy ? (
        <ActivityIndicator color={colors.textSecondary} aria-hidden />
      ) : (
        icon && <Icon name={icon} />
      )}
      <TextInput
        autoCorrect={false}
        autoComplete="off"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel={t('search.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
