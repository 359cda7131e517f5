import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDistance } from '../../hooks/useDistance';
import { selectArea } from '../../store/browsing';
import { Chip } from '../ui/Chip';
import { LaterPart } from '../ui/lazily';
import { PLACES } from './places';

const NOWHERE = { label: 'Choose a place', icon: 'location' };

/** Shows the place and radius that lists are using, and changes them. */
export function AreaChip() {
  const { where, radius } = useSelector(selectArea);
  const distance = useDistance();
  const [open, setOpen] = useState(false);
  const { label, icon } = PLACES[where] ?? NOWHERE;
  return (
    <>
      <Chip
        icon={icon}
        label={where ? `${label} · ${distance.radius(radius)}` : label}
        onPress={() => setOpen(true)}
      />
      {open && <LaterPart part="AreaChooser" onClose={() => setOpen(false)} />}
    </>
  );
}
