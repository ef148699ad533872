import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useHasLargeText } from './useHasLargeText';

interface NoticeProps {
  icon: IconName;
  tone?: 'warning' | 'neutral';
  title?: string;
  message?: string;
  details?: string[];
  action?: ReactNode;
}

export function Notice({ icon, tone = 'neutral', title, message, details, action }: NoticeProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon name={icon} color={tone === 'warning' ? 'warning' : 'textSecondary'} />
      <View style={styles.texts}>
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        {message && <AppText variant={tone === 'warning' ? 'body' : 'caption'}>{message}</AppText>}
        {details?.map((detail) => (
          <AppText key={detail} variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ))}
        {hasLargeText && action}
      </View>
      {!hasLargeText && action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function OfflineNotice(props: Pick<NoticeProps, 'message' | 'action'>) {
  return <Notice icon="cloud-offline-outline" {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.card },
  warning: { backgroundColor: colors.warningSurface },
  neutral: { backgroundColor: colors.segmentTrack },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  action: { alignSelf: 'center' },
}));
