import { Chip } from '../../../components/ui/Chip';

/** A chip for each of `searches`, which a tap makes. */
export const SearchChips = ({ searches, icon, onPick }) =>
  searches.map((text) => (
    <Chip key={text} icon={icon} label={text} onPress={() => onPick(text)} />
  ));
