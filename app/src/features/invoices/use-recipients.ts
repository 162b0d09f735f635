import { useLingui } from '@lingui/react/macro';
import { isEmail, splitAddresses } from '@telecom/contract/email';
import { MAX_RECIPIENTS } from '@telecom/contract/features/invoices/rules';
import { useState } from 'react';

export type Recipients = ReturnType<typeof useRecipients>;

const ENDED_BY_HAND = /@.*[\s,;>]$/;
const LIST = /@.*[\s,;>]/;

/** The addresses chosen so far, and the one that is being typed. */
export function useRecipients() {
  const { t } = useLingui();
  const [addresses, setAddresses] = useState<string[]>([]);
  const [draft, setDraft] = useState('');
  const [wasAskedFor, setAskedFor] = useState(false);

  function faultOf(list: string[]): string | undefined {
    const address = list.find((candidate) => !isEmail(candidate));
    if (address) return t`${address} is not a valid e-mail address.`;
    if (list.length > MAX_RECIPIENTS)
      return t`You can send to at most ${MAX_RECIPIENTS} addresses at a time.`;
    return list.length === 0 ? t`Enter at least one e-mail address.` : undefined;
  }

  const including = (text: string) => [...new Set([...addresses, ...splitAddresses(text)])];

  /** A mistyped address stays in the box, where it can be corrected. */
  function enter(text: string) {
    const all = including(text);
    const mistyped = all.filter((address) => !isEmail(address));
    setAddresses(all.filter(isEmail));
    setDraft(mistyped.join(' '));
    setAskedFor(mistyped.length > 0 || all.length === 0);
    return all;
  }

  function type(text: string) {
    const isPasted = text.length > draft.length + 1;
    if ((isPasted ? LIST : ENDED_BY_HAND).test(text)) enter(text);
    else setDraft(text);
  }

  const hasTooMany = including(draft).filter(isEmail).length > MAX_RECIPIENTS;
  return {
    addresses,
    draft,
    hasTooMany,
    error: wasAskedFor || hasTooMany ? faultOf(including(draft)) : undefined,
    type,
    add: (address: string) => setAddresses(including(address)),
    remove: (address: string) => setAddresses(addresses.filter((other) => other !== address)),
    clear: () => setAddresses([]),
    /** Takes in what is being typed, and gives all the addresses if they can be sent to. */
    finish: () => {
      const all = enter(draft);
      return faultOf(all) ? undefined : all;
    },
  };
}
