import type { JSX } from 'react';
import type { HelpSection } from '../../types/help';
import { Card, Row, Text } from '../common';
import { CardHeading } from './CardHeading';

export const ArticleSection = ({ heading, icon, text, points }: HelpSection): JSX.Element => (
  <Card gap={8}>
    <CardHeading icon={icon} title={heading} />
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
