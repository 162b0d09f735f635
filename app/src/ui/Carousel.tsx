import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

const LEAST_CARD_WIDTH = 280;
const GAP = space.lg;

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  children: ReactNode;
}

/** Cards in a line that slides when they do not all fit. It never moves by itself. */
export function Carousel({ title, previousLabel, nextLabel, children }: Props) {
  const line = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(LEAST_CARD_WIDTH);
  const [first, setFirst] = useState(0);

  const count = Children.count(children);
  const inSight = Math.max(1, Math.min(count, Math.floor(width / LEAST_CARD_WIDTH)));
  const slides = count > inSight;
  // The edge of the next card shows that there is more.
  const stride = (width + GAP - (slides ? space.huge : 0)) / inSight;
  const slideTo = (index: number) => line.current?.scrollTo({ x: index * stride });

  return (
    <Stack gap="sm">
      <Stack row justify="space-between">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {slides && (
          <Stack row>
            <IconButton
              label={previousLabel}
              icon={ChevronLeft}
              disabled={first <= 0}
              onPress={() => slideTo(first - 1)}
            />
            <IconButton
              label={nextLabel}
              icon={ChevronRight}
              disabled={first + inSight >= count}
              onPress={() => slideTo(first + 1)}
            />
          </Stack>
        )}
      </Stack>
      <ScrollView
        ref={line}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={stride}
        decelerationRate="fast"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setFirst(Math.round(nativeEvent.contentOffset.x / stride))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        contentContainerStyle={{ gap: GAP }}
      >
        {Children.map(children, (card) => (
          <View style={{ width: stride - GAP }}>{card}</View>
        ))}
      </ScrollView>
    </Stack>
  );
}
