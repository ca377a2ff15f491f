import type { JSX } from 'react';
import type { HelpSection } from '../../types/help';
import { Card, Row, Text } from '../common';

export const ArticleSection = ({ heading, text, points }: HelpSection): JSX.Element => (
  <Card gap={8}>
    <Text role="heading" variant="headline">
      {heading}
    </Text>
    {text !== undefined && <Text color="textSecondary">{text}</Text>}
    {points?.map(point => (
      <Row key={point} align="flex-start">
        <Row aria-hidden>
          <Text variant="bodyStrong" color="progress">
            •
          </Text>
        </Row>
        <Text color="textSecondary">{point}</Text>
      </Row>
    ))}
  </Card>
);
