import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Hairline, Separated } from './group';
import { Icon } from './icon';
import { Row } from './row';

interface Props {
  readonly label: string;
  /** What is set inside, so that a folded option never acts unseen. */
  readonly summary?: string;
  readonly children: ReactNode;
}

/** Rows of a group, folded away until wanted. */
export function Disclosure({ label, summary, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        label={label}
        detail={summary}
        tone="tint"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon shape={open ? ChevronUp : ChevronDown} size={20} />}
      />
      {open && <Hairline />}
      {open && <Separated>{children}</Separated>}
    </>
  );
}
