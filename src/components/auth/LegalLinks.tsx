import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { HELP_ARTICLES, type HelpArticleName } from '../../constants/helpArticles';
import { Row, Text, Touchable } from '../common';

const ArticleLink = ({ article }: { article: HelpArticleName }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      drawnSize={24}
      onPress={() => navigation.navigate('HelpArticle', { article })}
      style={styles.link}
    >
      <Text variant="captionStrong" color="primary" style={styles.label}>
        {HELP_ARTICLES[article].title}
      </Text>
    </Touchable>
  );
};

export const LegalLinks = (): JSX.Element => (
  <Row gap={4} justify="center" isWrapping style={styles.row}>
    <Text variant="caption" color="textSecondary">
      By joining you accept the
    </Text>
    <ArticleLink article="rules" />
    <Text variant="caption" color="textSecondary">
      and
    </Text>
    <ArticleLink article="privacy" />
  </Row>
);

const styles = StyleSheet.create({
  row: { marginTop: 'auto' },
  link: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
