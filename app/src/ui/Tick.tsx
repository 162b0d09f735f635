import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';

import { Icon } from './Icon';

/** Shows whether a row is selected. The row itself says so to screen readers. */
export function Tick({ checked }: { checked: boolean }) {
  return <Icon icon={checked ? SquareCheck : Square} tone={checked ? 'accent' : 'muted'} />;
}
