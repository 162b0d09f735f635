import { useState, type ComponentProps, type ReactNode } from 'react';

import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';

interface Props extends Omit<ComponentProps<typeof Row>, 'onPress'> {
  children: (close: () => void) => ReactNode;
}

/** A row that opens a sheet of the same name. */
export function SheetRow({ children, ...row }: Props) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={row.title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
