import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ChatLink } from '@telecom/contract/features/chat/schemas';
import type { FaqScreen } from '@telecom/contract/features/help/rules';

import { apiQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import type { TabParams } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { useChosenLineId } from '../sims/chosen-line';
import { topUpRefusal } from '../top-ups/eligibility';

/** Opens the screen that an answer is about. It draws nothing if this user has no such screen. */
export function ScreenButton(link: ChatLink) {
  const destination = useDestinations(link)[link.screen];
  if (!destination) return null;
  const [label, open] = destination;
  return <Button variant="secondary" label={label} onPress={open} />;
}

type Destinations = Partial<Record<FaqScreen, [label: string, open: () => void]>>;

function useDestinations({ iso2, lineId: namedLineId }: ChatLink): Destinations {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { role } = useUser();
  const chosenLineId = useChosenLineId();
  const lineId = namedLineId ?? chosenLineId;
  const params = { lineId: lineId ?? '' };
  const { data: line } = useQuery({ ...apiQuery('getLine', { params }), enabled: lineId !== null });
  const tab = (screen: keyof TabParams) => () =>
    navigation.navigate('Tabs', { screen }, { pop: true });

  const forLine = lineId ? params : {};
  const common: Destinations = {
    home: [t`Go to Home`, tab(role === 'manager' ? 'ManagerHome' : 'Home')],
    abroad: iso2
      ? [t`See the country`, () => navigation.navigate('Country', { iso2, ...forLine })]
      : [t`Look up a country`, () => navigation.navigate('Abroad', forLine)],
    coverage: [t`Check coverage`, () => navigation.navigate('Coverage')],
    inbox: [t`See the notifications`, () => navigation.navigate('Inbox')],
    chat: [t`Open the chat`, () => navigation.navigate('Chat')],
    settings: [t`Go to Settings`, tab('Settings')],
  };

  if (lineId === null) {
    const lines: Destinations['lines'] = [t`Choose a line`, tab('Lines')];
    return {
      ...common,
      lines,
      usage: lines,
      offer: lines,
      sim: lines,
      lostOrStolen: lines,
      topUps: [t`See the top-ups`, () => navigation.navigate('CompanyTopUps')],
      invoices: [t`See the invoices`, tab('Invoices')],
      savings: [t`See the savings`, () => navigation.navigate('Savings')],
      fixedLines: [t`See the requests`, () => navigation.navigate('FixedLineRequests')],
      devices: [t`See the devices`, () => navigation.navigate('Devices')],
    };
  }

  const canTopUp = line !== undefined && !topUpRefusal(line);
  return {
    ...common,
    usage: [t`See usage and charges`, () => navigation.navigate('Usage', params)],
    offer: [t`See offer and options`, () => navigation.navigate('Offer', params)],
    sim: [t`See SIM details`, () => navigation.navigate('Sim', params)],
    lostOrStolen: [t`Lost or stolen`, () => navigation.navigate('LostOrStolen', params)],
    ...(role === 'employee' && {
      linkedSims: [t`See linked SIMs`, () => navigation.navigate('LinkedSims')],
      thresholds: [t`Choose the thresholds`, () => navigation.navigate('Thresholds', params)],
    }),
    ...(canTopUp && { topUp: [t`Top up`, () => navigation.navigate('TopUp', params)] }),
    ...(line?.simType === 'prepaidBusiness' && {
      topUps: [t`See the top-ups`, () => navigation.navigate('TopUps', params)],
    }),
  };
}
