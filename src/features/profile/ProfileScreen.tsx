import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORIES, type Category } from '../../domain/drink';
import type { RankedFeature, TasteProfile } from '../../domain/taste/computeTasteProfile';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CATEGORY_LABELS } from '../../ui/category';
import { EmptyState } from '../../ui/EmptyState';
import { formatAverageRating, formatTimes, joinParts } from '../../ui/format/formatText';
import { LargeTitle } from '../../ui/LargeTitle';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { BarRow } from './BarRow';
import { getTasteProfile } from './getTasteProfile';
import { TasteCard } from './TasteCard';

const MIN_MOMENT_COUNT = 3;
const CATEGORY_TITLES: Record<Category, string> = { ...CATEGORY_LABELS, spirit: 'Spirits' };

function BarChart({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.chart}>{children}</Card>
    </Section>
  );
}

function CategoryChart({ profile }: { profile: TasteProfile }): ReactElement {
  const colors = useColors();
  const navigation = useRootNavigation();
  return (
    <BarChart title="What you drink">
      {CATEGORIES.map((category) => {
        const { count, averageRating } = profile.categories[category];
        const average = averageRating !== undefined && formatAverageRating(averageRating);
        const title = CATEGORY_TITLES[category];
        return (
          <BarRow
            key={category}
            label={title}
            value={joinParts([count.toLocaleString(), average && `${average}★`])}
            spokenValue={joinParts(
              [formatTimes(count), average && `${average} stars on average`],
              ', ',
            )}
            fraction={count / profile.momentCount}
            color={colors[category]}
            onPress={() =>
              navigation.navigate('RelatedMoments', { title, filters: { categories: [category] } })
            }
          />
        );
      })}
    </BarChart>
  );
}

interface FeatureChartProps {
  title: string;
  features: RankedFeature[];
}

function FeatureChart({ title, features }: FeatureChartProps): ReactElement | null {
  const colors = useColors();
  const navigation = useRootNavigation();
  if (features.length === 0) return null;
  const maxWeight = Math.max(...features.map(({ weight }) => weight));
  return (
    <BarChart title={title}>
      {features.map(({ key, label, count, weight, category }) => (
        <BarRow
          key={key}
          label={label}
          value={formatTimes(count)}
          fraction={weight / maxWeight}
          color={colors[category ?? 'accent']}
          onPress={() => navigation.navigate('RelatedMoments', { featureKey: key, title: label })}
        />
      ))}
    </BarChart>
  );
}

export function ProfileScreen(): ReactElement {
  const navigation = useRootNavigation();
  const profile = useJournalQuery(getTasteProfile);
  return (
    <Screen>
      <LargeTitle title="Your taste" />
      {profile.momentCount < MIN_MOMENT_COUNT ? (
        <ScrollContent>
          <EmptyState
            title={`Log ${MIN_MOMENT_COUNT} moments to see your taste`}
            message="The grapes, styles and regions you return to will appear here, worked out on this iPhone."
          >
            <Button label="Log a drink" onPress={() => navigation.navigate('Capture')} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ScrollContent>
          <TasteCard profile={profile} />
          <CategoryChart profile={profile} />
          <FeatureChart title="Top grapes" features={profile.grapes} />
          <FeatureChart title="Top styles" features={profile.styles} />
          <FeatureChart title="Top regions" features={profile.regions} />
          <FeatureChart title="Top tags" features={profile.tags} />
          <Text variant="caption" color="textSecondary" align="center">
            Grapes, styles, regions and tags rise here as you log them and rate them well.
          </Text>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 0, paddingTop: 8, paddingBottom: 10 },
});
