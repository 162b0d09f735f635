import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

const words = {
  pending: msg`This SIM was reported lost or stolen, and gives no access to the app.`,
  done: msg`This SIM is blocked: it was reported lost or stolen.`,
  rejected: msg`This SIM was reported lost or stolen, but its block was rejected. It may still work.`,
};

export function LostSimNotice({ lineId, status }: { lineId: string; status: keyof typeof words }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Notice
      mood="warning"
      text={t(words[status])}
      action={
        <Button
          variant="quiet"
          label={t`What happens next`}
          onPress={() => navigation.navigate('LostOrStolen', { lineId })}
        />
      }
    />
  );
}
