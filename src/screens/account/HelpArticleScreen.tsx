import type { JSX } from 'react';
import { ArticleSection } from '../../components/account/ArticleSection';
import { SupportCard } from '../../components/account/SupportCard';
import { HeroCard, IconCircle, Row, Screen, ScrollContent, Text } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { SpotPattern } from '../../components/wallet/SpotPattern';
import { HELP_ARTICLES } from '../../constants/helpArticles';
import type { StackScreenProps } from '../../navigation/types';

export const HelpArticleScreen = ({ route }: StackScreenProps<'HelpArticle'>): JSX.Element => {
  const { title, summary, icon, headline, sections } = HELP_ARTICLES[route.params.article];
  return (
    <Screen
      header={<StackHeader title={title} />}
      offlineMessage="You can still read this article."
    >
      <ScrollContent>
        <HeroCard>
          <SpotPattern hasGoldSpot={false} />
          <Row gap={12}>
            <IconCircle icon={icon} tone="onHero" />
            <Text variant="overline" color="accent">
              {summary}
            </Text>
          </Row>
          <Text variant="title2" color="onHero">
            {headline}
          </Text>
        </HeroCard>
        {sections.map(section => (
          <ArticleSection key={section.heading} {...section} />
        ))}
        <SupportCard />
      </ScrollContent>
    </Screen>
  );
};
