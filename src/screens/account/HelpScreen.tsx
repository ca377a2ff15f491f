import type { JSX } from 'react';
import { SupportCard } from '../../components/account/SupportCard';
import { ListGroup, ListRow, Screen, ScrollContent } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { HELP_ARTICLES, type HelpArticleName } from '../../constants/helpArticles';
import type { StackScreenProps } from '../../navigation/types';

const ARTICLE_GROUPS: { title: string; articles: HelpArticleName[] }[] = [
  { title: 'How Spotlot works', articles: ['selection', 'refunds', 'fees'] },
  { title: 'Legal', articles: ['rules', 'privacy'] },
];

export const HelpScreen = ({ navigation }: StackScreenProps<'Help'>): JSX.Element => (
  <Screen header={<StackHeader title="Help" />} offlineMessage="You can still read every article.">
    <ScrollContent>
      {ARTICLE_GROUPS.map(({ title, articles }) => (
        <ListGroup key={title} title={title}>
          {articles.map(article => (
            <ListRow
              key={article}
              icon={HELP_ARTICLES[article].icon}
              title={HELP_ARTICLES[article].title}
              subtitle={HELP_ARTICLES[article].summary}
              onPress={() => navigation.navigate('HelpArticle', { article })}
            />
          ))}
        </ListGroup>
      ))}
      <SupportCard />
    </ScrollContent>
  </Screen>
);
