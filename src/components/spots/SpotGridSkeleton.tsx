import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { Row, Skeleton, SkeletonBlock } from '../common';
import { CELL_GAP } from './SpotRow';

const CELL_COUNT = 84;
const CELL_SIZE = 43;

export const SpotGridSkeleton = (): JSX.Element => (
  <Skeleton>
    <SkeletonBlock height={18} />
    <Row gap={CELL_GAP} justify="space-between" isWrapping>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width={CELL_SIZE} height={CELL_SIZE} radius={radii.field} />
      ))}
    </Row>
  </Skeleton>
);
