import { msg } from '@lingui/core/macro';
import type { BlockAction } from '@telecom/contract/features/custody/rules';
import CardSim from 'lucide-react-native/icons/card-sim';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Undo2 from 'lucide-react-native/icons/undo-2';

/** "Blocked" is billing's word alone. */
export const stateWords = {
  none: {
    title: msg`Is the phone gone?`,
    text: msg`Stop anyone else from using its SIM. The number stays, and a block can be lifted.`,
  },
  pending: {
    title: msg`Block requested`,
    text: msg`The SIM no longer gives access to this app. Calls and data may work until the block is confirmed.`,
  },
  done: {
    title: msg`SIM blocked`,
    text: msg`It cannot call, use data or give access to this app.`,
  },
  rejected: {
    title: msg`Block rejected`,
    text: msg`Calls and data may still work. The SIM gives no access to this app until the request is withdrawn.`,
  },
};

export const actionWords = {
  blockSim: {
    icon: Lock,
    label: msg`Block the SIM`,
    hint: msg`Send the request again`,
    consequence: msg`The holder is signed out everywhere and loses their password, which a thief may have reset. They set a new one once the SIM is unblocked or replaced.`,
    confirm: msg`Block now`,
  },
  voidPassword: {
    icon: KeyRound,
    label: msg`Void the holder’s password`,
    hint: msg`If someone else may know it`,
    consequence: msg`The holder is signed out everywhere, and cannot sign in until the SIM is unblocked or replaced.`,
    confirm: msg`Void it now`,
  },
  unblockSim: {
    icon: LockOpen,
    label: msg`Unblock the SIM`,
    hint: msg`If it has turned up`,
    consequence: msg`Once this is confirmed, whoever has the SIM can use it and sign in with it again.`,
    confirm: msg`Request the unblock`,
  },
  replaceSim: {
    icon: CardSim,
    label: msg`Order a replacement`,
    hint: msg`A new SIM with the same number`,
    consequence: msg`The old SIM stops for good. The number, offer and credit move to the new one. Any fee is the one in your contract.`,
    confirm: msg`Order the new SIM`,
  },
  withdrawBlock: {
    icon: Undo2,
    label: msg`Withdraw the request`,
    hint: msg`If the SIM works, and is in the right hands`,
    consequence: msg`From that moment, whoever has the SIM can sign in with it again.`,
    confirm: msg`Withdraw it now`,
  },
} satisfies Record<BlockAction, object>;
