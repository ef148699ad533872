import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { HighlightedText } from './HighlightedText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** On a narrow screen or with larger text, a long name needs the icon's room. */
const MIN_WIDTH_FOR_ICON = 340;

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string | null;
  /** Beside the title, or under it when there is no room. */
  value?: string;
  /** The part of `title` that equals this text is highlighted. */
  highlightedText?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Inside the pressable area. Defaults to a chevron on a pressable row without `actions`. */
  trailing?: ReactNode;
  /** Separate controls at the end of the row. */
  actions?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  highlightedText,
  icon,
  leading,
  trailing,
  actions,
  isDestructive,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasChevron = touchableProps.onPress && !actions && trailing === undefined;
  const contentStyle = [styles.content, actions ? styles.contentBeforeActions : null];

  const content = (
    <>
      {leading}
      {icon && width / fontScale >= MIN_WIDTH_FOR_ICON && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={19} color={isDestructive ? 'error' : 'textSecondary'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <HighlightedText
            text={title}
            highlightedText={highlightedText}
            color={isDestructive ? 'error' : 'text'}
            style={styles.title}
          />
          {value && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={17} /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable
          accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
          {...touchableProps}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  contentBeforeActions: { paddingRight: spacing.xs },
  iconTile: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
}));
