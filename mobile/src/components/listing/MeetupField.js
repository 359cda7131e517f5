import { TextField } from '../form/TextField';
import { Chip, ChipWrap } from '../ui/Chip';

const QUICK_TIMES = ['Weekdays after 6 pm', 'Weekends', 'Mornings', 'Any time'];

const holds = (text, time) =>
  text.split(',').some((part) => part.trim() === time);

/** A chip adds to what was typed, and takes away only its own words. */
function toggled(text, time) {
  if (holds(text, time))
    return text
      .split(',')
      .filter((part) => part.trim() !== time)
      .join(',')
      .trimStart();
  const typed = text.trimEnd().replace(/,$/, '');
  return typed ? `${typed}, ${time}` : time;
}

export function MeetupField({ listing: { draft, change }, error }) {
  const toggle = (time) =>
    change({ meetupPref: toggled(draft.meetupPref, time) });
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
            selected={holds(draft.meetupPref, time)}
            onPress={() => toggle(time)}
          />
        ))}
      </ChipWrap>
    </TextField>
  );
}
