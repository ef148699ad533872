import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenHeader, ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { DATA_CREDITS } from '../../config/dataCredits';
import { useSystemActions } from '../../hooks/useSystemActions';

export function CreditsScreen() {
  const { t } = useTranslation();
  const { openWebsite } = useSystemActions();
  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} hasBackButton />
      <ScrollContent>
        {DATA_CREDITS.map(({ topic, sources }) => (
          <Section key={topic} title={t(`credits.${topic}`)}>
            <RowGroup>
              {sources.map(({ name, license, url }) => (
                <ListRow
                  key={name}
                  role="link"
                  title={name}
                  subtitle={license ?? t('credits.photos')}
                  trailing={<Icon name="open-outline" size={18} />}
                  onPress={() => openWebsite(url)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
