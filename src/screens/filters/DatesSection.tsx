import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CalendarSheet } from '../../components/dates/CalendarSheet';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { spacing } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { createCustomDates, createPresetDates, type FilterState } from '../../domain/filter';

const PRESETS = ['d7', 'd14', 'custom'] as const;

interface DatesSectionProps {
  draft: FilterState;
  onChange: (change: Partial<FilterState>) => void;
}

export function DatesSection({ draft, onChange }: DatesSectionProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useDeviceState((device) => device.today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <Section title={t('filters.dates')}>
      <SegmentedControl
        accessibilityLabel={t('filters.dates')}
        options={PRESETS.map((value) => ({ value, label: t(`dates.${value}`) }))}
        value={draft.preset}
        onChange={(preset) =>
          preset === 'custom' ? setIsCalendarOpen(true) : onChange(createPresetDates(preset, today))
        }
      />
      {draft.preset === 'custom' && (
        <Card style={styles.customDates}>
          <ListRow
            icon="calendar"
            title={formatDateRange(draft, { hasWeekdays: true })}
            onPress={() => setIsCalendarOpen(true)}
          />
        </Card>
      )}
      {isCalendarOpen && (
        <CalendarSheet
          filter={draft}
          onSelect={(range) => {
            onChange(createCustomDates(range));
            setIsCalendarOpen(false);
          }}
          onRadiusChange={(radiusKm) => onChange({ radiusKm })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ customDates: { marginTop: spacing.sm } });
