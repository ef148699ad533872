import { useMemo } from 'react';
import { StyleSheet, View, type SectionListProps } from 'react-native';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { FixtureSection, ListedFixture } from '../../domain/fixtures';
import { CardSlice } from '../ui/Card';
import { SectionLabel } from '../ui/Section';
import { MatchRow } from './MatchRow';

type FixtureListProps = Omit<SectionListProps<ListedFixture, FixtureSection>, 'sections'>;

/** What every list of fixtures shares, whether it scrolls in the Map's sheet or on a screen. */
export function useFixtureListProps(heading: 'day' | 'month', { hidesStadium = false } = {}) {
  const { formatDate, formatDistance } = useFormatter();
  return useMemo(
    () =>
      ({
        keyExtractor: (fixture) => fixture.match.id,
        renderSectionHeader: ({ section }) => (
          <SectionLabel
            title={formatDate(section.key, heading === 'day' ? 'fullDate' : 'monthYear')}
          />
        ),
        renderSectionFooter: () => <View style={styles.sectionGap} />,
        renderItem: ({ item, index, section }) => (
          <CardSlice index={index} count={section.data.length}>
            <MatchRow
              fixture={item}
              heading={heading}
              trailingText={
                item.distanceKm === null || hidesStadium
                  ? undefined
                  : formatDistance(item.distanceKm)
              }
              hidesStadium={hidesStadium}
            />
          </CardSlice>
        ),
        stickySectionHeadersEnabled: heading === 'day',
        initialNumToRender: 10,
        windowSize: 9,
      }) satisfies FixtureListProps,
    [heading, hidesStadium, formatDate, formatDistance],
  );
}

const styles = StyleSheet.create({ sectionGap: { height: spacing.md } });
