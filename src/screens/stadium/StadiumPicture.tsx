import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { artworkColors, radii, spacing } from '../../config/theme';
import { useServices } from '../../context/AppContext';
import type { Stadium } from '../../domain/model';
import { useSystemActions } from '../../hooks/useSystemActions';
import { StadiumIllustration } from './StadiumIllustration';

const PICTURE_HEIGHT = 204;

interface StadiumPictureProps {
  /** Undefined while it loads. */
  stadium?: Stadium;
  tintColor: string;
}

/** The illustration stays under the photo, as its placeholder and its error state. */
export function StadiumPicture({ stadium, tintColor }: StadiumPictureProps) {
  const { t } = useTranslation();
  const { appVersion, publicBaseUrl } = useServices().environment;
  const { top } = useSafeAreaInsets();
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  // Wikimedia refuses a library's default User-Agent.
  const headers = { 'User-Agent': `Floodlit/${appVersion} (${publicBaseUrl})` };

  return (
    <View testID="stadium-picture" style={[styles.picture, { height: top + PICTURE_HEIGHT }]}>
      <StadiumIllustration tintColor={tintColor} />
      {stadium?.photoUrl && (
        <Image
          testID="stadium-photo"
          source={{ uri: stadium.photoUrl, headers }}
          accessibilityLabel={isPhotoLoaded ? t('stadium.photo', { name: stadium.name }) : ''}
          contentFit="cover"
          onLoad={() => setIsPhotoLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {stadium && isPhotoLoaded && (
        <>
          <LinearGradient
            colors={[artworkColors.controlBackground, `${artworkColors.dark}00`]}
            style={{ height: top + spacing.xxl }}
          />
          <PhotoCredit stadium={stadium} />
        </>
      )}
    </View>
  );
}

function PhotoCredit({
  stadium: { photoAuthor, photoLicense, photoPageUrl },
}: {
  stadium: Stadium;
}) {
  const { t } = useTranslation();
  const { openWebsite } = useSystemActions();
  const credit =
    [photoAuthor, photoLicense].filter(Boolean).join(', ') || photoPageUrl?.split('/')[2];
  if (!credit) return null;
  const label = t('stadium.photoCredit', { credit });
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      disabled={!photoPageUrl}
      onPress={() => photoPageUrl && openWebsite(photoPageUrl)}
      style={styles.credit}
    >
      <AppText
        variant="footnote"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.creditText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
  credit: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '80%',
    justifyContent: 'flex-end',
  },
  creditText: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    fontSize: 11,
    color: artworkColors.light,
    backgroundColor: `${artworkColors.dark}cc`,
  },
});
