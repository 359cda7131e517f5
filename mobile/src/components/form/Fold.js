import { useState } from 'react';
import { Icon } from '../ui/Icon';
import { InfoRow } from '../ui/InfoRow';

/** What shows once the row is tapped, or for as long as they are `needed`. */
export function Fold({ startsOpen = false, needed, children, ...row }) {
  const [open, setOpen] = useState(startsOpen);
  if (needed && !open) setOpen(true);
  return (
    <>
      <InfoRow
        {...row}
        aria-expanded={open}
        end={
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            size={18}
            tone="onSurfaceVariant"
          />
        }
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
