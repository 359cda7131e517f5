import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { toastDismissed } from '../../store/toast';
import { GUTTER, stylesHook } from '../../theme';
import { useSideRoom } from '../ui/content-width';

const MARGIN = 16;

const ScrollContext = createContext(null);

/** Gives the ref for a view that the page can scroll to by `name`, and keeps in view while it is `focused`. */
export function useScrollPlace(name, focused) {
  const scroll = useContext(ScrollContext);
  const frame = useRef(null);
  useEffect(() => {
    scroll?.register(name, frame.current);
    return () => scroll?.register(name, null);
  }, [name, scroll]);
  useEffect(() => {
    if (!focused) return undefined;
    scroll?.setFocused(frame.current);
    return () => scroll?.setFocused(null);
  }, [focused, scroll]);
  return frame;
}

/** A scrolling page that keeps the focused field in view when the keyboard shrinks it. */
export function Scroll({
  ref,
  gap = 20,
  padding = GUTTER,
  bottomRoom = 0,
  style,
  onOffset,
  hasOnlyText,
  children,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const sideRoom = useSideRoom();
  const scroller = useRef(null);
  const content = useRef(null);
  const focused = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });
  const [wanted, setWanted] = useState([]);

  const control = useMemo(() => {
    const fields = new Map();
    const locate = (view) =>
      new Promise((resolve) =>
        view.measureLayout(content.current, (x, top, width, height) =>
          resolve({ top, height }),
        ),
      );

    function show({ top, height }) {
      const { top: now, height: room } = viewport.current;
      const y = Math.min(
        top - MARGIN,
        Math.max(now, top + height + MARGIN - room),
      );
      if (y !== now) scroller.current?.scrollTo({ y: Math.max(0, y) });
    }

    const revealFocused = () =>
      focused.current && locate(focused.current).then(show);
    return {
      register: (name, view) => void fields.set(name, view),
      revealFocused,
      setFocused(view) {
        focused.current = view;
        revealFocused();
      },
      async scrollToFirst(names) {
        const places = await Promise.all(
          names
            .map((name) => fields.get(name))
            .filter(Boolean)
            .map(locate),
        );
        if (places.length === 0) return;
        // The field may come to rest just above the footer, where a toast would cover it.
        dispatch(toastDismissed());
        // To the top, where it stays in view as hints and messages arrive around it.
        const top = Math.min(...places.map((place) => place.top));
        scroller.current?.scrollTo({ y: Math.max(0, top - MARGIN) });
      },
    };
  }, [dispatch]);
  // As an effect, it comes after the render that opens the fields and shows their messages.
  useEffect(() => void control.scrollToFirst(wanted), [control, wanted]);
  useImperativeHandle(
    ref,
    () => ({
      /** Scrolls to whichever of the named fields is highest on the page. */
      revealFirst: (names) => setWanted([...names]),
    }),
    [],
  );

  return (
    <ScrollContext.Provider value={control}>
      <ScrollView
        ref={scroller}
        // With no control in it, a keyboard could not otherwise scroll it.
        tabIndex={hasOnlyText && 0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerStyle={[styles.fills, { paddingHorizontal: sideRoom }]}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
          onOffset?.(nativeEvent.contentOffset.y);
        }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          control.revealFocused();
        }}
      >
        <View
          ref={content}
          collapsable={false}
          style={[
            styles.fills,
            {
              gap,
              padding,
              paddingBottom: GUTTER + Math.max(bottom, bottomRoom),
            },
            style,
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </ScrollContext.Provider>
  );
}

const useStyles = stylesHook(() => ({
  fills: { flexGrow: 1 },
}));
