import dayjs from 'dayjs';
import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { User } from '../../types/api';
import { formatHandle } from '../../utils/text';
import { Avatar, Column, Divider, HeroCard, Row, StatisticRow, Text } from '../common';
import { SpotPattern } from '../wallet/SpotPattern';

export const ProfileCard = ({ user }: { user: User }): JSX.Element => {
  const styles = useStyles();
  const rating = user.ratingCount === 0 ? 'None yet' : `${user.ratingAvg.toFixed(1)} of 5`;
  return (
    <HeroCard gap={16}>
      <SpotPattern hasGoldSpot={false} />
      <Row gap={12}>
        <Column style={styles.avatarRing}>
          <Avatar handle={user.handle} isLarge />
        </Column>
        <Column gap={2} isFlexible>
          <Text variant="title3" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {formatHandle(user.handle)}
          </Text>
          <Text variant="caption" color="onHeroSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </Column>
      </Row>
      <Divider color="heroDivider" />
      <StatisticRow
        isOnHero
        statistics={[
          { label: 'Seller rating', value: rating },
          { label: 'Member since', value: dayjs(user.createdAt).format('MMM YYYY') },
        ]}
      />
    </HeroCard>
  );
};

const useStyles = createStylesHook(colors => ({
  avatarRing: { borderRadius: radii.full, borderWidth: 2, borderColor: colors.accent },
}));
