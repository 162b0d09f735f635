import { msg } from '@lingui/core/macro';
import type { ActivityAction } from '@telecom/contract/features/activity/rules';
import CardSim from 'lucide-react-native/icons/card-sim';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';

import { orderNames } from '../offers/order-words';

/** `screen` is where its result shows on the line. */
export const actions = {
  changeOffer: { label: orderNames.changeOffer, icon: Tag, screen: 'Offer' },
  addOption: { label: orderNames.addOption, icon: CirclePlus, screen: 'Offer' },
  removeOption: { label: orderNames.removeOption, icon: CircleMinus, screen: 'Offer' },
  credit: { label: msg`Top-up`, icon: Wallet, screen: 'TopUps' },
  blockSim: { label: msg`SIM block`, icon: Lock, screen: 'LostOrStolen' },
  unblockSim: { label: msg`SIM unblock`, icon: LockOpen, screen: 'LostOrStolen' },
  replaceSim: { label: msg`SIM replacement`, icon: CardSim, screen: 'LostOrStolen' },
  voidPassword: { label: msg`Password voided`, icon: KeyRound, screen: 'LostOrStolen' },
  withdrawBlock: { label: msg`Block withdrawn`, icon: Undo2, screen: 'LostOrStolen' },
  endAccess: { label: msg`Access ended`, icon: UserRoundX, screen: 'LineAccess' },
  giveLine: { label: msg`Line given`, icon: UserRoundPlus, screen: 'LineAccess' },
  revealPuk: { label: msg`PUK shown`, icon: Eye, screen: 'Sim' },
  editHolder: { label: msg`Holder or cost centre edited`, icon: UserRoundPen, screen: 'Line' },
  importHolders: { label: msg`Holders imported`, icon: FileSpreadsheet, screen: 'Line' },
} as const satisfies Record<ActivityAction, object>;
