import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { JSX } from 'react';
import {
  Button,
  Column,
  EmptyState,
  HeroCard,
  IconCircle,
  PagedList,
  Row,
  Screen,
  Text,
  type ButtonProps,
} from '../../components/common';
import { ResultCard } from '../../components/discovery/ResultCard';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';
import { useListRecentResultsInfiniteQuery } from '../../services/discoveryApi';

export const RecentResultsScreen = ({
  navigation,
}: StackScreenProps<'RecentResults'>): JSX.Element => {
  const query = useListRecentResultsInfiniteQuery();
  const hasResults = Boolean(query.currentData?.pages[0]?.items.length);
  const helpAction = {
    label: 'How selection works',
    onPress: () => navigation.navigate('HelpArticle', { article: 'selection' }),
  };
  return (
    <Screen
      header={<StackHeader title="Recent results" />}
      offlineMessage="Reconnect to see the latest."
    >
      <PagedList
        query={query}
        ListHeaderComponent={hasResults ? <Introduction action={helpAction} /> : undefined}
        renderItem={({ item }) => <ResultCard result={item} />}
        emptyState={
          <EmptyState
            icon={Trophy}
            title="No results yet"
            message="When a listing fills, its winner and signed certificate appear here for everyone to check."
            action={helpAction}
          />
        }
      />
    </Screen>
  );
};

const Introduction = ({ action }: { action: ButtonProps }): JSX.Element => (
  <HeroCard gap={16}>
    <Row gap={16}>
      <Column gap={6} isFlexible>
        <Text role="heading" variant="title2" color="onHero">
          Check any result
        </Text>
        <Text color="onHeroSecondary">
          An independent random service picks each winner and signs a certificate.
        </Text>
      </Column>
      <IconCircle icon={ShieldCheck} tone="gold" size={56} />
    </Row>
    <Button variant="onHero" isSmall {...action} />
  </HeroCard>
);
