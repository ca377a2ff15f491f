import Dices from 'lucide-react-native/icons/dices';
import { useState, type JSX } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { parseInteger } from '../../utils/text';
import { Button, Column, Icon, Row, Stepper, Text } from '../common';
import { MAX_TILE_SCALE } from './SpotTile';

const DEFAULT_SPOT_COUNT = 1;
/** On a narrower screen the icon and subtitle leave no room for the controls. */
const MIN_DETAILED_WIDTH = 375;
const STEPPER_BUTTONS_WIDTH = 86;
const STEPPER_INPUT_WIDTH = 42;

interface LuckyDipProps {
  freeCount: number;
  onAdd: (spotCount: number) => Promise<void>;
}

export const LuckyDip = ({ freeCount, onAdd }: LuckyDipProps): JSX.Element => {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isDetailed = width / fontScale >= MIN_DETAILED_WIDTH;
  const [countText, setCountText] = useState(String(DEFAULT_SPOT_COUNT));
  const requestedCount = parseInteger(countText) ?? 0;
  const spotCount = Math.min(requestedCount, freeCount);

  const addSpots = (): Promise<void> => {
    Keyboard.dismiss();
    return onAdd(spotCount);
  };

  return (
    <Column gap={4} style={styles.container}>
      <Row>
        {isDetailed && <Icon icon={Dices} size={24} color="primary" />}
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TILE_SCALE}>
            Lucky dip
          </Text>
          {isDetailed && (
            <Text variant="caption" color="textSecondary">
              {freeCount === 0 ? 'No free spots' : 'Random spots'}
            </Text>
          )}
        </Column>
        <View
          style={{
            width:
              STEPPER_BUTTONS_WIDTH + STEPPER_INPUT_WIDTH * Math.min(fontScale, MAX_TILE_SCALE),
          }}
        >
          <Stepper
            label="Lucky dip spots"
            isLabelHidden
            min={1}
            max={Math.max(1, freeCount)}
            maxLength={4}
            returnKeyType="done"
            value={countText}
            onChangeText={setCountText}
          />
        </View>
        <Button
          label={spotCount === 0 ? 'Add' : `Add ${spotCount}`}
          variant="soft"
          isSmall
          isDisabled={spotCount === 0}
          requiresConnection
          onPress={addSpots}
          style={styles.button}
        />
      </Row>
      {requestedCount === 0 && (
        <Text role="alert" variant="caption" color="danger" align="right">
          Enter a whole number, 1 or more.
        </Text>
      )}
    </Column>
  );
};

const useStyles = createStylesHook(colors => ({
  container: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  button: { minWidth: 70 },
}));
