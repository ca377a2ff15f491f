import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dices from 'lucide-react-native/icons/dices';
import Scale from 'lucide-react-native/icons/scale';
import type { JSX } from 'react';
import type { QueueCounts } from '../../types/api';
import { formatCount, formatInteger } from '../../utils/text';
import { Badge, HeroCard, Icon, ListGroup, ListRow, Row, Text } from '../common';
import { SpotPattern } from '../wallet/SpotPattern';

const QUEUES = [
  {
    routeName: 'ReviewQueue',
    countName: 'listingCount',
    icon: ClipboardCheck,
    title: 'Review queue',
    subtitle: 'Listings to approve',
  },
  {
    routeName: 'PayoutQueue',
    countName: 'payoutCount',
    icon: Banknote,
    title: 'Payouts',
    subtitle: 'First and closing payouts',
  },
  {
    routeName: 'DisputeQueue',
    countName: 'disputeCount',
    icon: Scale,
    title: 'Disputes',
    subtitle: 'Problems buyers reported',
  },
  {
    routeName: 'FailingDraws',
    countName: 'failingDrawCount',
    icon: Dices,
    title: 'Failing draws',
    subtitle: 'Full, with no result yet',
  },
] as const;

export const QueueOverview = ({ counts }: { counts: QueueCounts }): JSX.Element => {
  const navigation = useNavigation();
  const totalCount = QUEUES.reduce((sum, queue) => sum + counts[queue.countName], 0);
  return (
    <>
      <HeroCard gap={4} accessible>
        <SpotPattern hasGoldSpot={false} />
        <Text variant="overline" color="accent">
          Waiting for staff
        </Text>
        <Text variant="title1" color="onHero">
          {totalCount > 0 ? formatCount(totalCount, 'item') : 'All clear'}
        </Text>
        <Text color="onHeroSecondary">
          {totalCount > 0 ? 'Each queue starts with its oldest.' : 'Every queue is empty.'}
        </Text>
      </HeroCard>
      <ListGroup title="Queues">
        {QUEUES.map(({ routeName, countName, ...rowProps }) => (
          <ListRow
            key={routeName}
            {...rowProps}
            trailing={
              <Row gap={4}>
                {counts[countName] > 0 && (
                  <Badge tone="gold" label={formatInteger(counts[countName])} />
                )}
                <Icon icon={ChevronRight} color="textSecondary" />
              </Row>
            }
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
    </>
  );
};
