import { TextField } from '../../../components/form/TextField';
import { Chip, ChipWrap } from '../../../components/ui/Chip';

const QUICK_TIMES = ['Weekdays after 6 pm', 'Weekends', 'Mornings', 'Any time'];

export function MeetupField({ listing: { draft, change }, error }) {
  const parts = draft.meetupPref
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  // A chip adds to what was typed, and takes away only its own words.
  const toggle = (time) =>
    change({
      meetupPref: (parts.includes(time)
        ? parts.filter((part) => part !== time)
        : [...parts, time]
      ).join(', '),
    });
  return (
    <TextField
      name="meetupPref"
      label="Preferred meetup time"
      optional
      value={draft.meetupPref}
      error={error}
      onChangeText={(meetupPref) => change({ meetupPref })}
    >
      <ChipWrap>
        {QUICK_TIMES.map((time) => (
          <Chip
            key={time}
            role="checkbox"
            label={time}
            selected={parts.includes(time)}
            onPress={() => toggle(time)}
          />
        ))}
      </ChipWrap>
    </TextField>
  );
}
