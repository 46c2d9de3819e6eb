import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import { getSlideHeight } from '@/document/formats';
import { INKS } from '@/document/inks';
import bridgePhoto from '@/features/start/photos/bridge.jpg';
import cliffPhoto from '@/features/start/photos/cliff.jpg';
import pierPhoto from '@/features/start/photos/pier.jpg';
import portraitPhoto from '@/features/start/photos/portrait.jpg';
import streetPhoto from '@/features/start/photos/street.jpg';
import { HEADLINE_STYLE } from '@/theme/typography';

export const SAMPLE_SLIDE_COUNT = 4;

/** Top left corners and sizes, in slide widths. */
const PHOTOS = [
  { source: cliffPhoto, x: 0, y: 0, width: 1.36, height: 1.25 },
  { source: bridgePhoto, x: 1.44, y: 0.1, width: 0.86, height: 0.58 },
  { source: streetPhoto, x: 1.62, y: 0.74, width: 0.62, height: 0.42 },
  { source: portraitPhoto, x: 2.38, y: 0.32, width: 0.52, height: 0.66, isPrint: true },
  { source: pierPhoto, x: 3, y: 0, width: 1, height: 1.25 },
];

function getPrintStyle(slideWidth: number): ViewStyle {
  return {
    padding: slideWidth * 0.02,
    backgroundColor: INKS.white.color,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.22)',
    transform: [{ rotate: '3deg' }],
  };
}

function TitleCard({ slideWidth }: { slideWidth: number }): ReactNode {
  const { color } = INKS.espresso;
  const titleSize = { fontSize: slideWidth * 0.185, lineHeight: slideWidth * 0.205 };
  const scriptSize = { fontSize: slideWidth * 0.092, lineHeight: slideWidth * 0.14 };
  return (
    <View className="absolute right-0" style={{ left: slideWidth * 0.08, top: slideWidth * 0.09 }}>
      <Text allowFontScaling={false} style={{ ...HEADLINE_STYLE, ...titleSize, color }}>
        {'West\nCoast'}
      </Text>
      <Text
        allowFontScaling={false}
        style={{ fontFamily: 'GreatVibes_400Regular', ...scriptSize, color }}
      >
        {' summer, slowly'}
      </Text>
    </View>
  );
}

/** One slide of the built-in carousel. Plain views draw it, so launch needs no decoding by us. */
export function SampleSlide({
  slideIndex,
  width,
}: {
  slideIndex: number;
  width: number;
}): ReactNode {
  const photos = PHOTOS.filter(
    (photo) => photo.x < slideIndex + 1 && photo.x + photo.width > slideIndex
  );
  return (
    <View
      aria-hidden
      className="pointer-events-none overflow-hidden"
      style={{
        width,
        height: width * getSlideHeight('carousel'),
        backgroundColor: INKS.paper.color,
      }}
    >
      {photos.map((photo) => (
        <View
          key={photo.x}
          className="absolute"
          style={{
            left: (photo.x - slideIndex) * width,
            top: photo.y * width,
            width: photo.width * width,
            height: photo.height * width,
            ...(photo.isPrint && getPrintStyle(width)),
          }}
        >
          <Image source={photo.source} accessibilityLabel="" style={{ flex: 1 }} />
        </View>
      ))}
      {slideIndex === 0 && <TitleCard slideWidth={width} />}
    </View>
  );
}
