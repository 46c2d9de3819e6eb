import type { ReactNode } from 'react';
import { View } from 'react-native';

interface DetentTrackProps {
  /** Both are positions on the track, from 0 to 100. */
  detentPercent: number;
  valuePercent: number;
}

/** A slider's track that fills from its detent, which the native track cannot do. */
export function DetentTrack({ detentPercent, valuePercent }: DetentTrackProps): ReactNode {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 h-1 rounded-full bg-track">
      {/* The thumb's center stops short of each end. */}
      <View className="mx-3">
        <View
          className="absolute h-1 bg-content"
          style={{
            left: `${Math.min(detentPercent, valuePercent)}%`,
            width: `${Math.abs(valuePercent - detentPercent)}%`,
          }}
        />
        <View
          className="absolute -top-1 -ml-px h-3 w-0.5 rounded-full bg-content"
          style={{ left: `${detentPercent}%` }}
        />
      </View>
    </View>
  );
}
