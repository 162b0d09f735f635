import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { Saving } from '@telecom/contract/features/savings/schemas';

import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { useFormatDate } from '../../i18n/use-format-date';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';

interface Props {
  saving: Saving;
  onClose: () => void;
}

export function AskAgentButton({ saving: { lineId, kind, option, askedAt }, onClose }: Props) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { run, ...state } = useAction(() =>
    call('askAgentAboutSaving', {
      params: { lineId },
      body: { kind, optionId: option?.id },
    }).andTee(() => {
      onClose();
      navigation.navigate('Chat');
    }),
  );

  function explain() {
    const day = askedAt && formatDate(askedAt, 'day');
    if (day) return t`An agent was asked on ${day}.`;
    return kind === 'idleLine'
      ? t`Only an agent can close a line. We will send the request in the chat, with these figures.`
      : t`Only an agent can change this SIM’s offer. We will send the request in the chat, with these figures.`;
  }

  return (
    <>
      <Text variant="caption" tone="muted">
        {explain()}
      </Text>
      <SubmitButton form={{ ...state, submit: run }} label={t`Ask an agent`} />
    </>
  );
}

export function KeepButton({ saving: { lineId, kind, option, isKept }, onClose }: Props) {
  const { t } = useLingui();
  const { run, ...state } = useAction(() =>
    call('keepAsItIs', {
      params: { lineId },
      body: { kind, optionId: option?.id, isKept: !isKept },
    }).andTee(() => {
      showToast(
        isKept ? t`It is among the savings again.` : t`Kept. It is no longer in the total.`,
      );
      onClose();
    }),
  );
  return (
    <SubmitButton
      variant="quiet"
      form={{ ...state, submit: run }}
      label={isKept ? t`Count it as a saving again` : t`Keep as it is`}
    />
  );
}
