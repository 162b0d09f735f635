import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input, type InputProps } from './Input';

const PAUSE_MS = 150;

/** Calls `onSearch` whenever the typing pauses. */
export function SearchInput({
  onSearch,
  defaultValue,
  ...props
}: InputProps & { onSearch: (text: string) => void }) {
  const { t } = useLingui();
  const [text, setText] = useState(defaultValue ?? '');
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      role="searchbox"
      enterKeyHint="search"
      maxLength={100}
      value={text}
      onChangeText={setText}
      trailing={
        text ? (
          <IconButton label={t`Clear`} icon={X} onPress={() => setText('')} />
        ) : (
          <Icon icon={Search} tone="muted" />
        )
      }
      {...props}
    />
  );
}
