import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { FixedLineRequest } from '@telecom/contract/features/fixed-lines/schemas';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';

import { useFormatDate } from '../../i18n/use-format-date';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors, useIsWide, useTextScale } from '../../ui/theme';

const underWay = { state: msg`current step`, icon: CircleDot, tone: 'accent' } as const;
const done = { state: msg`done`, icon: CircleCheck, tone: 'positive' } as const;
const upcoming = { state: msg`to come`, icon: Circle, tone: 'muted' } as const;

const steps = {
  received: { label: msg`Received`, current: underWay },
  check: { label: msg`Technical check`, current: underWay },
  scheduled: { label: msg`Scheduled`, current: underWay },
  activated: { label: msg`Activated`, current: done },
  cancelled: {
    label: msg({ message: 'Cancelled', context: 'request' }),
    current: { ...underWay, icon: CircleX, tone: 'danger' },
  },
} as const;

/** A request's way: across a wide window, and down a phone. */
export function Stepper({ request }: { request: FixedLineRequest }) {
  const { t } = useLingui();
  return (
    <Stack row={useIsWide()} align="stretch" role="list" aria-label={t`Progress`}>
      {request.steps.map((step, index) => (
        <Step key={step.step} {...step} isLast={index === request.steps.length - 1} />
      ))}
    </Stack>
  );
}

type StepProps = FixedLineRequest['steps'][number] & { isLast: boolean };

function Step({ step, state, reachedAt, isLast }: StepProps) {
  const { t } = useLingui();
  const colors = useColors();
  const formatDate = useFormatDate();
  const isWide = useIsWide();
  const look = { done, upcoming, current: steps[step].current }[state];
  const name = t(steps[step].label);
  const day = reachedAt && formatDate(reachedAt, 'date');

  return (
    <Stack
      row={!isWide}
      grow={isWide}
      align="stretch"
      gap={isWide ? 'xs' : 'md'}
      accessible
      role="listitem"
      aria-label={[name, t(look.state), day].filter(Boolean).join(', ')}
    >
      <Stack row={isWide} align="center">
        <Icon icon={look.icon} tone={look.tone} size={24 * useTextScale()} />
        {!isLast && (
          <View
            style={[
              styles.link,
              { backgroundColor: state === 'done' ? colors.positive : colors.line },
            ]}
          />
        )}
      </Stack>
      <View style={!isWide && [styles.beside, !isLast && styles.spaced]}>
        <Text
          variant={state === 'current' ? 'strong' : 'body'}
          tone={state === 'done' ? 'ink' : look.tone}
        >
          {name}
        </Text>
        {day && (
          <Text variant="caption" tone="muted">
            {day}
          </Text>
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: 2, minHeight: 2, margin: 2, borderRadius: radius.pill },
  beside: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  spaced: { paddingBottom: space.lg },
});
