import { useState } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { RECONNECT_TO_CONTINUE } from '../../api/events';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline } from '../../hooks/useOnline';
import { countTap } from '../../services/double-taps';
import { navigator } from '../../services/navigator';
import { toastDismissed } from '../../store/toast';
import { column, stylesHook, TAB_BAR } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BannerHeight } from '../ui/banner-height';
import { useTopOverlay } from '../ui/open-overlays';

const TOAST_MS = 5000;
const ONE_LINE_BANNER = 32;

function Toast() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.toast);
  useAnnouncement(toast?.text);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_MS}
      wrapperStyle={styles.toastPlace}
      style={styles.toast}
      action={
        toast.opens && {
          label: toast.label,
          onPress: (event) =>
            countTap('toast', event) && navigator.navigate(...toast.opens),
        }
      }
      onDismiss={() => dispatch(toastDismissed())}
    >
      <Text type="small" tone="inverseOnSurface">
        {toast.text}
      </Text>
    </Snackbar>
  );
}

/** What lies around every screen: the offline banner above, and toasts in front. */
export function AppFrame({ children }) {
  const styles = useStyles();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const covered = useTopOverlay() !== undefined;
  const [bannerHeight, setBannerHeight] = useState(
    insets.top + ONE_LINE_BANNER,
  );
  useAnnouncement(!online && `Offline. ${RECONNECT_TO_CONTINUE}`);

  return (
    <View collapsable={false} aria-hidden={covered} style={styles.frame}>
      {!online && (
        <Row
          role="status"
          aria-live="polite"
          wrap
          style={[styles.banner, { paddingTop: insets.top + 6 }]}
          onLayout={({ nativeEvent }) =>
            setBannerHeight(nativeEvent.layout.height)
          }
        >
          <Icon name="cloud-offline-outline" size={16} tone="warning" />
          <Text type="label" tone="warning">
            Offline
          </Text>
          <Text type="small" tone="warning">
            {RECONNECT_TO_CONTINUE}
          </Text>
        </Row>
      )}
      <BannerHeight.Provider value={online ? 0 : bannerHeight}>
        {children}
      </BannerHeight.Provider>
      <Toast />
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: {
    justifyContent: 'center',
    paddingBottom: 6,
    backgroundColor: colors.warningContainer,
  },
  toastPlace: {
    bottom: TAB_BAR.height + 2 * TAB_BAR.margin,
    paddingHorizontal: 16,
  },
  toast: { ...column(520), margin: 0, borderRadius: 12 },
}));
