import { dayOf, daysAfter, startOfDay } from '@nearlend/rules/days';
import {
  EVERY_DAY,
  isHandoverDay,
  weekdayName,
} from '@nearlend/rules/handover-days';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useNow } from '../../hooks/useNow';
import { useIsCramped } from '../../hooks/useRoom';
import { centred, stylesHook, TOUCH } from '../../theme';
import { DAYS_AHEAD, formatMonth } from '../../utils/days';
import { LOCALE } from '../../utils/format';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const dayName = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

// The library memoises its days on props of its own, so ours arrive by context.
const Days = createContext(null);

function MonthHeader({ month, addMonth }) {
  const { first, last } = useContext(Days);
  const isCramped = useIsCramped();
  const shown = month.toString('yyyy-MM');
  return (
    <View>
      <Row spread gap={0}>
        <IconButton
          name="Previous month"
          icon="chevron-back"
          disabled={first.startsWith(shown)}
          onPress={() => addMonth(-1)}
        />
        <Text type={isCramped ? 'caption' : 'strong'} centre aria-live="polite">
          {formatMonth(shown, isCramped ? 'short' : 'long')}
        </Text>
        <IconButton
          name="Next month"
          icon="chevron-forward"
          disabled={last.startsWith(shown)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {EVERY_DAY.map((day) => (
          <Text
            key={day}
            type="caption"
            quiet
            centre
            grow
            maxFontSizeMultiplier={1.3}
          >
            {weekdayName(day).slice(0, isCramped ? 1 : 3)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

function toneOf({ isBlocked, isChosen, clashes, isTaken }) {
  if (isBlocked) return 'background';
  if (isChosen && !clashes) return 'onFill';
  return isTaken ? 'error' : 'onSurface';
}

function Day({ date: { dateString: day, day: number }, state }) {
  const styles = useStyles();
  const {
    chosen = [],
    taken = [],
    takenAs = 'unavailable',
    canChooseTaken,
    blocked,
    handoverDays,
    onDay,
    first,
  } = useContext(Days);
  const [isChosen, isTaken, isOutside] = [
    chosen.includes(day),
    taken.includes(day),
    state === 'disabled',
  ];
  const isClosed = isTaken && !canChooseTaken;
  // It was chosen before it was taken, and can only be given up.
  const clashes = isClosed && isChosen;
  const isBlocked = blocked && isChosen && !clashes;
  const isOffDay = !isHandoverDay({ handoverDays }, day);
  const name = [
    dayName.format(startOfDay(day)),
    isTaken && takenAs,
    isOffDay && 'no pickup or return',
  ]
    .filter(Boolean)
    .join(', ');
  const style = [
    styles.day,
    day === first && styles.today,
    isTaken && styles.taken,
    isChosen && styles.chosen,
    isBlocked && styles.blocked,
    clashes && styles.clash,
    (isOutside || (isOffDay && !isChosen)) && styles.outside,
  ];
  const label = (
    <Text
      type="small"
      tone={toneOf({ isBlocked, isChosen, clashes, isTaken })}
      maxFontSizeMultiplier={1.6}
      style={(isTaken || isBlocked) && styles.struck}
    >
      {number}
    </Text>
  );

  if (!onDay)
    return (
      <View
        role="img"
        accessible
        aria-label={name}
        aria-disabled={isOutside || isOffDay}
        style={style}
      >
        {label}
      </View>
    );
  return (
    <Touch
      role="checkbox"
      aria-label={name}
      aria-checked={isChosen}
      disabled={isOutside || isOffDay || (isClosed && !clashes)}
      onPress={() => onDay(day)}
      style={style}
    >
      {label}
    </Touch>
  );
}

export default function MonthGrid({ showing, timeZone, ...days }) {
  const first = dayOf(useNow(), timeZone);
  const last = daysAfter(first, DAYS_AHEAD);
  return (
    <Days.Provider value={{ ...days, first, last }}>
      <Calendar
        initialDate={showing ?? first}
        minDate={first}
        maxDate={last}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        style={useStyles().calendar}
        customHeader={MonthHeader}
        dayComponent={Day}
      />
    </Days.Provider>
  );
}

const useStyles = stylesHook((colors) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: {
    ...centred,
    width: '100%',
    maxWidth: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
  },
  today: { borderWidth: 1, borderColor: colors.outline },
  taken: { backgroundColor: colors.errorContainer },
  chosen: { backgroundColor: colors.fill },
  blocked: { backgroundColor: colors.onSurfaceVariant, borderRadius: 8 },
  clash: {
    backgroundColor: colors.errorContainer,
    borderWidth: 2,
    borderColor: colors.error,
  },
  outside: { opacity: 0.35 },
  struck: { textDecorationLine: 'line-through' },
}));
