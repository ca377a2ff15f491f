import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { SpotMedal } from './SpotMedal';

const ELLIPSE_ANGLES = Array.from({ length: 18 }, (_, index) => index * 10);

interface CertificateSealProps {
  spotNumber: number;
  size: number;
}

export const CertificateSeal = ({ spotNumber, size }: CertificateSealProps): JSX.Element => {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.seal, { width: size, height: size }]}>
      <Svg viewBox="-66 -66 132 132" style={StyleSheet.absoluteFill}>
        {ELLIPSE_ANGLES.map(angle => (
          <Ellipse
            key={angle}
            rx="64"
            ry="46"
            fill="none"
            stroke={colors.accent}
            strokeWidth={0.55}
            strokeOpacity={0.7}
            transform={`rotate(${angle})`}
          />
        ))}
      </Svg>
      <SpotMedal spotNumber={spotNumber} />
    </View>
  );
};

const styles = StyleSheet.create({
  seal: { alignItems: 'center', justifyContent: 'center' },
});
