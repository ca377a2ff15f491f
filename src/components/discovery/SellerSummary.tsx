import PackageX from 'lucide-react-native/icons/package-x';
import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { SellerProfile } from '../../types/api';
import { formatCount, formatHandle, formatInteger } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Avatar, Column, Divider, HeroCard, Notice, Row, StatisticRow, Text } from '../common';

export const SellerSummary = ({ profile }: { profile: SellerProfile }): JSX.Element => {
  const styles = useStyles();
  const { handle, createdAt, completedSaleCount, unshippedOrderCount } = profile;
  return (
    <>
      <HeroCard gap={16}>
        <Row gap={16}>
          <View style={styles.avatarRing}>
            <Avatar handle={handle} isLarge />
          </View>
          <Column gap={4} isFlexible>
            <Text
              role="heading"
              variant="title3"
              color="onHero"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatHandle(handle)}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              Member since {formatDate(createdAt)}
            </Text>
          </Column>
        </Row>
        <Divider color="heroDivider" />
        <StatisticRow
          isOnHero
          statistics={[
            { label: 'Completed sales', value: formatInteger(completedSaleCount) },
            { label: 'Never shipped', value: formatInteger(unshippedOrderCount) },
          ]}
        />
      </HeroCard>
      {unshippedOrderCount > 0 && (
        <Notice
          tone="accent"
          icon={PackageX}
          title={`${formatCount(unshippedOrderCount, 'order')} cancelled for not shipping`}
          message="Everyone who paid was refunded in full."
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  avatarRing: { borderWidth: 2, borderRadius: radii.full, borderColor: colors.onHeroSecondary },
}));
